import type { InvoiceStart } from '@/features/invoices/useInvoiceChoice';
import type { Routes } from '@/navigation/route';
import { AgeingScreen } from './AgeingScreen';
import { InvoiceDetailScreen } from './InvoiceDetailScreen';
import { InvoiceFormScreen } from './InvoiceFormScreen';
import { InvoicesScreen } from './InvoicesScreen';
import { MonthEndScreen } from './MonthEndScreen';
import { StatementScreen } from './StatementScreen';
import { TallyLedgersScreen } from './TallyLedgersScreen';
import { TaxSettingsScreen } from './TaxSettingsScreen';
import { TdsRegisterScreen } from './TdsRegisterScreen';
import { UnbilledScreen, type UnbilledStart } from './UnbilledScreen';

export type InvoiceParams = {
  Invoices: undefined;
  InvoiceDetail: { id: string };
  InvoiceForm: InvoiceStart;
  Unbilled: UnbilledStart | undefined;
  Ageing: undefined;
  Statement: { partyId: string };
  MonthEnd: undefined;
  TallyLedgers: undefined;
  TdsRegister: undefined;
  TaxSettings: undefined;
};

export const invoiceRoutes: Routes<InvoiceParams> = {
  Invoices: {
    getScreen: () => InvoicesScreen,
    path: 'invoices',
    tab: 'Invoices',
    access: 'staff',
  },
  InvoiceDetail: {
    getScreen: () => InvoiceDetailScreen,
    path: 'invoices/:id',
    tab: 'Invoices',
    access: 'staff',
  },
  InvoiceForm: {
    getScreen: () => InvoiceFormScreen,
    path: 'invoices/new',
    tab: 'Invoices',
    access: 'staff',
  },
  Unbilled: {
    getScreen: () => UnbilledScreen,
    path: 'unbilled',
    tab: 'Invoices',
    access: 'staff',
  },
  Ageing: {
    getScreen: () => AgeingScreen,
    path: 'ageing',
    tab: 'Invoices',
    access: 'staff',
  },
  Statement: {
    getScreen: () => StatementScreen,
    path: 'statement/:partyId',
    tab: 'Invoices',
    access: 'staff',
  },
  MonthEnd: {
    getScreen: () => MonthEndScreen,
    path: 'month-end',
    tab: 'Invoices',
    access: 'staff',
  },
  TallyLedgers: {
    getScreen: () => TallyLedgersScreen,
    path: 'tally-ledgers',
    tab: 'Invoices',
    access: 'staff',
  },
  TdsRegister: {
    getScreen: () => TdsRegisterScreen,
    path: 'tds-register',
    tab: 'Invoices',
    access: 'staff',
  },
  TaxSettings: {
    getScreen: () => TaxSettingsScreen,
    path: 'settings/tax',
    tab: 'More',
    access: 'admin',
  },
};
