export { CircuitScreen as CircuitRoute } from '@blinkbench/mobile/components/features/build';
