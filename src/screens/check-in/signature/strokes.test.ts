import { buildStroke, isSignature } from './strokes';

function buildLine(length: number) {
  return buildStroke([
    { x: 0, y: 0 },
    { x: length, y: 0 },
  ]);
}

describe('buildStroke', () => {
  it('curves through the midpoints and ends at the last point', () => {
    const { path } = buildStroke([
      { x: 0, y: 0 },
      { x: 10, y: 0 },
      { x: 10, y: 20 },
    ]);

    expect(path).toBe(
      'M0.0,0.0Q0.0,0.0 5.0,0.0Q10.0,0.0 10.0,10.0Q10.0,20.0 10.0,20.0',
    );
  });

  it('gives a single point a zero-length segment, which a round cap draws as a dot', () => {
    expect(buildStroke([{ x: 3, y: 4 }])).toEqual({
      path: 'M3.0,4.0Q3.0,4.0 3.0,4.0',
      length: 0,
    });
  });
});

describe('isSignature', () => {
  it('rejects an empty drawing', () => {
    expect(isSignature([])).toBe(false);
  });

  it('rejects accidental touches', () => {
    expect(isSignature([buildLine(0), buildLine(3)])).toBe(false);
  });

  it('accepts short strokes that add up to a mark', () => {
    expect(isSignature([buildLine(12), buildLine(12)])).toBe(true);
  });
});
