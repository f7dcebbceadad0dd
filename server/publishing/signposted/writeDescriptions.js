const PHRASES = {
  de: {
    national: 'Ausgeschilderter Radfernweg',
    regional: 'Ausgeschilderte regionale Radroute',
    local: 'Ausgeschilderte örtliche Radroute',
    between: (from, to) => `von ${from} nach ${to}`,
    near: town => `bei ${town}`,
    loop: town => `als Rundtour ab ${town}`,
    via: towns => `über ${towns}`,
    section: region => `Dies ist der Abschnitt in der Region ${region}.`,
    shares: (paved, carFree) =>
      `${paved} % sind asphaltiert oder gepflastert, ${carFree} % autofrei.`,
    gaps: count => `Die Linie hat ${count === 1 ? 'eine Lücke' : `${count} Lücken`}.`,
  },
  en: {
    national: 'Signposted long-distance cycle route',
    regional: 'Signposted regional cycle route',
    local: 'Signposted local cycle route',
    between: (from, to) => `from ${from} to ${to}`,
    near: town => `near ${town}`,
    loop: town => `in a loop from ${town}`,
    via: towns => `via ${towns}`,
    section: region => `This is the section in the region ${region}.`,
    shares: (paved, carFree) => `${paved}% is paved and ${carFree}% is car-free.`,
    gaps: count => `The line has ${count === 1 ? 'one gap' : `${count} gaps`}.`,
  },
};

function describeCourse({ from, to, isLoop }, phrases) {
  if (!from || !to) return null;
  if (isLoop) return phrases.loop(from);
  return from === to ? phrases.near(from) : phrases.between(from, to);
}

function describeIn(language, facts) {
  const phrases = PHRASES[language];
  const join = parts => parts.filter(Boolean).join(' ');
  const via = facts.via.length > 0 && phrases.via(new Intl.ListFormat(language).format(facts.via));
  return join([
    `${join([phrases[facts.network], describeCourse(facts, phrases), via])}.`,
    facts.isSection && phrases.section(facts.regionName),
    phrases.shares(facts.pavedPercent, facts.carFreePercent),
    facts.gapCount > 0 && phrases.gaps(facts.gapCount),
  ]);
}

/** A few factual sentences about a signposted route, in German and English. */
export function writeDescriptions(facts) {
  return { de: describeIn('de', facts), en: describeIn('en', facts) };
}
