export { PayslipScreen as default } from '../features/payslip/PayslipScreen';
