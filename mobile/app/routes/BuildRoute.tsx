export { BuildScreen as BuildRoute } from '@blinkbench/mobile/components/features/build';
