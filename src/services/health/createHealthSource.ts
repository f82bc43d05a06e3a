import type { HealthSource } from '@/src/types/health';

export declare function createHealthSource(): HealthSource;
