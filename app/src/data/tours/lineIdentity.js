/** A text that changes whenever the tour's line does, made without reading that line. */
export const lineIdentityOf = ({ lengthKm, sketch }) => `${lengthKm} ${sketch}`;
