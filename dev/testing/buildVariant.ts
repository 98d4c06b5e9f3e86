import type { Variant } from '@/types/candidate';

export function buildVariant(overrides: Partial<Variant> = {}): Variant {
  return {
    url: 'https://cdn.example/sunrise-720.mp4',
    format: 'mp4',
    width: 1280,
    height: 720,
    ...overrides,
  };
}
