import type { BodyFrame } from './bodyFrame';

/** `depth` is the counted angle, negated where needed so that it rises toward the target. */
export interface DepthSample {
  depth: number;
  body: BodyFrame;
}

/** Five samples delay the output by two frames. */
const MAX_SAMPLE_COUNT = 5;

/** Removes spikes from a signal. It passes samples through when `windowMs` holds fewer than three. */
export class MedianFilter {
  private samples: DepthSample[] = [];

  constructor(private readonly windowMs: number) {}

  filterSample(sample: DepthSample): DepthSample {
    this.samples = [...this.samples, sample]
      .filter(({ body }) => sample.body.timestampMs - body.timestampMs <= this.windowMs)
      .slice(-MAX_SAMPLE_COUNT);
    const oddSamples = this.samples.slice(this.samples.length % 2 === 0 ? 1 : 0);
    return oddSamples.sort((a, b) => a.depth - b.depth)[(oddSamples.length - 1) / 2];
  }
}
