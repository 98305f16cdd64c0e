const GLYPHS = `0=abcdef 1=bc 2=abdeg 3=abcdg 4=bcfg 5=acdfg 6=acdefg 7=abc 8=abcdefg 9=abcdfg a=abcefg b=cdefg c=adef
  d=bcdeg e=adefg f=aefg g=acdef h=bcefg i=ef j=bcd k=bcefg l=def m= n=ceg o=abcdef p=abefg q=abcfg r=eg s=acdfg t=defg
  u=bcdef v=bcdef w= x=bcefg y=bcdfg z=abdeg -=g _=d *=abfg .=p`.split(/\s+/);

/** The lit segments of each character on a seven-segment digit. `p` is the decimal point. */
export const SEGMENT_FONT: Record<string, string> = {
  ' ': '',
  ...Object.fromEntries(GLYPHS.map((glyph) => glyph.split('='))),
};

/** `bitOrder` names the segment of each bit, from bit 0. */
export function encodeSegments(segments: string, bitOrder: string): number {
  return [...segments].reduce((mask, segment) => mask | (1 << bitOrder.indexOf(segment)), 0);
}
