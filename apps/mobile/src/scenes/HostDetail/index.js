export { HostDetail } from './HostDetail';
