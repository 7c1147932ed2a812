const DERIVATIVE_CUTOFF_HZ = 1.5;

function calculateSmoothingFactor(cutoffHz: number, elapsedSeconds: number): number {
  return 1 - Math.exp(-2 * Math.PI * cutoffHz * elapsedSeconds);
}

/** A low-pass filter whose cutoff rises with speed: little jitter at rest and little lag in motion. */
export class OneEuroFilter {
  private value: number | null = null;
  private derivative = 0;

  constructor(
    private readonly minCutoffHz: number,
    private readonly speedCoefficient: number,
  ) {}

  filterValue(input: number, elapsedSeconds: number): number {
    if (this.value === null) {
      this.value = input;
      return input;
    }
    const inputDerivative = (input - this.value) / elapsedSeconds;
    this.derivative +=
      (inputDerivative - this.derivative) * calculateSmoothingFactor(DERIVATIVE_CUTOFF_HZ, elapsedSeconds);
    const cutoffHz = this.minCutoffHz + this.speedCoefficient * Math.abs(this.derivative);
    this.value += (input - this.value) * calculateSmoothingFactor(cutoffHz, elapsedSeconds);
    return this.value;
  }
}
