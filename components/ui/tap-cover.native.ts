/** A phone's own controls ask `followsTap` instead. */
export function coverSpot(_spot: { x: number; y: number }, _radius: number, _ms: number): void {}
