/** A map snapshot ran out of memory. A request with a smaller `size` may succeed. */
export class MapMemoryError extends Error {
  constructor(options?: ErrorOptions) {
    super('Map snapshot ran out of memory', options);
    this.name = 'MapMemoryError';
  }
}
