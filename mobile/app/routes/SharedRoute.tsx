export { SharedCircuitScreen as SharedRoute } from '@blinkbench/mobile/components/features/build';
