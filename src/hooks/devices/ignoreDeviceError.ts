/** A watch leaves range and the system refuses activities. Neither affects a workout, and the next update retries. */
export function ignoreDeviceError(): void {}
