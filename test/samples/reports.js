import {getBillingRun, getDebtor, getInvoice, getPayment} from './billing';

export const downloadInvoice = getInvoice;
export const downloadReceipt = getPayment;
export const downloadStatement = getDebtor;
export const mailInvoice = getInvoice;
export const mailReceipt = getPayment;
export const mailBillingRun = getBillingRun;

export const mailStatement = async (office, caller) => ({
  ...(await getDebtor(office, caller)),
  body: {from: '2025-01-01', to: office.today()},
});

export const getReport = office => ({
  report: office.module === 'business' ? 'sales' : 'collections',
  query: {from: '2025-01-01', to: office.today()},
});
export const exportReport = getReport;

export const exportList = () => ({list: 'people', query: {status: 'active'}});
export const exportWorkspace = () => ({});
