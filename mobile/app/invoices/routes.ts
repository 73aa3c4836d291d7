import { BlankScreen } from '@/navigation/BlankScreen';
import type { Routes } from '@/navigation/route';

export type InvoiceParams = {
  Invoices: undefined;
  InvoiceDetail: { id: string };
  InvoiceForm: { consignmentIds: string[] };
  Unbilled: undefined;
  Ageing: undefined;
  Statement: { partyId: string };
  MonthEnd: undefined;
  TaxSettings: undefined;
};

export const invoiceRoutes: Routes<InvoiceParams> = {
  Invoices: { screen: BlankScreen, path: 'invoices', tab: 'Invoices', access: 'staff' },
  InvoiceDetail: {
    screen: BlankScreen,
    path: 'invoices/:id',
    tab: 'Invoices',
    access: 'staff',
  },
  InvoiceForm: {
    screen: BlankScreen,
    path: 'invoices/new',
    tab: 'Invoices',
    access: 'staff',
  },
  Unbilled: { screen: BlankScreen, path: 'unbilled', tab: 'Invoices', access: 'staff' },
  Ageing: { screen: BlankScreen, path: 'ageing', tab: 'Invoices', access: 'staff' },
  Statement: {
    screen: BlankScreen,
    path: 'statement/:partyId',
    tab: 'Invoices',
    access: 'staff',
  },
  MonthEnd: { screen: BlankScreen, path: 'month-end', tab: 'Invoices', access: 'staff' },
  TaxSettings: {
    screen: BlankScreen,
    path: 'settings/tax',
    tab: 'More',
    access: 'admin',
  },
};
