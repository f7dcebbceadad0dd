export function Section({ title, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** `options` are `[value, text]` pairs. */
export function Choice({ label, options, value, onChange }) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {options.map(([optionValue, text]) => (
          <option key={optionValue} value={optionValue}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

export function Toggle({ label, isOn, onChange }) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isOn} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

/** One button for each entry of `{text: action}`. */
export function Buttons({ actions }) {
  return (
    <div className="buttons">
      {Object.entries(actions).map(([text, action]) => (
        <button key={text} onClick={() => action()}>
          {text}
        </button>
      ))}
    </div>
  );
}
