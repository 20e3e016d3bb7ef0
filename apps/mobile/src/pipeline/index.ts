export { ContactDealsSection } from './ContactDealsSection';
export { OpenDealBar } from './OpenDealBar';
