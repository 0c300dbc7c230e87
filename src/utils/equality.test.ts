import { arePropsEqual } from './equality';

describe('arePropsEqual', () => {
  it('accepts equal records with different identities', () => {
    expect(arePropsEqual({ room: { id: 1 } }, { room: { id: 1 } })).toBe(true);
  });

  it('rejects a changed record', () => {
    expect(arePropsEqual({ room: { id: 1 } }, { room: { id: 2 } })).toBe(false);
  });

  it('rejects a new callback', () => {
    expect(arePropsEqual({ onPress() {} }, { onPress() {} })).toBe(false);
  });

  it('rejects an added prop', () => {
    expect(arePropsEqual({}, { showsDate: true })).toBe(false);
  });
});
