export { ContactAppointmentsSection } from './ContactAppointmentsSection';
