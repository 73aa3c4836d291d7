// Every name, phone number and GSTIN here is made up.

export const STAFF = {
  admin: 'admin@example.com',
  operator: 'operator@example.com',
  driver: 'driver@example.com',
};

export const SETTINGS = {
  phone: '9000012345',
  forwardChargeSince: 2024,
  upiId: 'sahyadri.demo@example',
  bankDetails: 'Example Bank, Nigdi\nA/c 000011112222, IFSC EXMP0001234',
  invoiceTerms:
    'Goods travel at the owner’s risk unless insured. Subject to Pune jurisdiction.',
};

export const SHIPPERS = [
  {
    name: 'Chakan Castings Pvt Ltd',
    city: 'Pune',
    address: 'Plot 42, MIDC Chakan',
    gstin: '27ZZZCR1001A1ZL',
    goods: 'Machined castings',
  },
  { name: 'श्री गणेश ट्रेडर्स', city: 'Pune', address: 'Bhavani Peth', goods: 'Spices' },
  {
    name: 'Bhosari Electricals',
    city: 'Pune',
    address: 'J Block, MIDC Bhosari',
    goods: 'Switchgear',
  },
  {
    name: 'Kaveri Textiles',
    city: 'Bengaluru',
    address: 'Chickpet Main Road',
    gstin: '29ZZZCK3003C1ZE',
    goods: 'Cloth bales',
  },
];

export const RECEIVERS = [
  {
    name: 'Thane Tool Mart',
    city: 'Thane',
    stateCode: '27',
    address: 'Wagle Estate',
    paisePerKg: 600,
  },
  {
    name: 'Godavari Agencies',
    city: 'Nashik',
    stateCode: '27',
    address: 'Satpur MIDC',
    paisePerKg: 650,
  },
  {
    name: 'Charminar Distributors',
    city: 'Hyderabad',
    stateCode: '36',
    address: 'Begum Bazar',
    gstin: '36ZZZCH1018L1Z0',
    paisePerKg: 1100,
  },
  {
    name: 'Tapi Machine Works',
    city: 'Surat',
    stateCode: '24',
    address: 'Udhna Udyog Nagar',
    gstin: '24ZZZFG8008HAZO',
    paisePerKg: 950,
  },
  {
    name: 'Panchganga Stores',
    city: 'Kolhapur',
    stateCode: '27',
    address: 'Shahupuri',
    paisePerKg: 700,
  },
];

export const TRUCKS = [
  { vehicleNo: 'MH12QW4821', driver: 'Ravi Pawar' },
  { vehicleNo: 'MH14KA7310', driver: 'Imran Shaikh' },
  { vehicleNo: 'MH12TV0954', driver: 'Gurmeet Singh' },
];
