import {z} from 'zod';
import {MAX_EMAIL_LENGTH} from './fieldSchemas';
import {applyMask, extractDigits} from './inputMask';
import {formatPhoneInput, formatWhatsAppNumber} from './phoneNumber';
import {formatTaxId, isValidTaxId, normalizeTaxId} from './taxId';

export const CUSTOMER_FIELD_LENGTHS = {
  legalName: 120,
  tradeName: 120,
  email: MAX_EMAIL_LENGTH,
  phone: 30,
  street: 120,
  number: 20,
  city: 120,
};

const STATE_CODES =
  'AC AL AM AP BA CE DF ES GO MA MG MS MT PA PB PE PI PR RJ RN RO RR RS SC SE SP TO'.split(
    ' ',
  );

export function formatPostalCode(text) {
  return applyMask(extractDigits(text), '#####-###');
}

/** The form's text values for `customer`, or for a new one when omitted. */
export function createCustomerFormValues(customer = {}) {
  return {
    legalName: customer.legalName ?? '',
    tradeName: customer.tradeName ?? '',
    taxId: formatTaxId(customer.taxId ?? ''),
    email: customer.email ?? '',
    phone: formatPhoneInput(customer.phone ?? ''),
    street: customer.street ?? '',
    number: customer.number ?? '',
    city: customer.city ?? '',
    state: customer.state ?? '',
    postalCode: formatPostalCode(customer.postalCode ?? ''),
    priceTableId: customer.priceTableId ?? '',
  };
}

const CUSTOMER_FIELD_NAMES = Object.keys(createCustomerFormValues());

export function pickCustomerValues(
  customer,
  fieldNames = CUSTOMER_FIELD_NAMES,
) {
  return Object.fromEntries(fieldNames.map(name => [name, customer[name]]));
}

/** The form's fields in `values` that differ from those of `customer`. */
export function pickChangedValues(values, customer) {
  const changedNames = CUSTOMER_FIELD_NAMES.filter(
    name => name in values && values[name] !== customer[name],
  );
  return pickCustomerValues(values, changedNames);
}

function createTextSchema(fieldName) {
  return z.string().max(CUSTOMER_FIELD_LENGTHS[fieldName], 'too_long');
}

function createFieldSchemas({
  customer,
  findCustomerByTaxId,
  usablePriceTables,
}) {
  const isTaxIdAvailable = taxId => {
    const existingCustomer = findCustomerByTaxId(taxId);
    return !existingCustomer || existingCustomer.id === customer?.id;
  };
  const isUsablePriceTable = id =>
    usablePriceTables.some(priceTable => priceTable.id === id);

  return {
    legalName: createTextSchema('legalName'),
    tradeName: createTextSchema('tradeName'),
    taxId: z
      .string()
      .overwrite(normalizeTaxId)
      .refine(isValidTaxId, 'tax_id_invalid')
      .refine(isTaxIdAvailable, 'tax_id_duplicate'),
    email: createTextSchema('email')
      .toLowerCase()
      .pipe(z.email('email_invalid')),
    phone: createTextSchema('phone').refine(
      formatWhatsAppNumber,
      'phone_invalid',
    ),
    street: createTextSchema('street'),
    number: createTextSchema('number'),
    city: createTextSchema('city'),
    state: z.string().toUpperCase().pipe(z.enum(STATE_CODES, 'state_invalid')),
    postalCode: z
      .string()
      .overwrite(extractDigits)
      .length(8, 'postal_code_invalid'),
    priceTableId: z
      .string()
      .refine(isUsablePriceTable, 'price_table_not_allowed'),
  };
}

/**
 * Validates the form's text values and returns the record's values, with null
 * for an empty field. Issue messages are codes. `customer` is the record being
 * edited, if any: the fields of an ERP customer that were not changed are
 * returned as stored, since the ERP's data need not meet these rules.
 */
export function createCustomerSchema(context) {
  const {customer, usablePriceTables} = context;
  const erpValues = customer?.erpCode ? createCustomerFormValues(customer) : {};
  const requiredFields = ['legalName', 'taxId'];
  if (usablePriceTables.length > 0) {
    requiredFields.push('priceTableId');
  }

  const createField = (fieldName, fieldSchema) =>
    z.string().transform((text, validation) => {
      if (text === erpValues[fieldName]) {
        return customer[fieldName];
      }
      const cleanText = text.replace(/\s+/g, ' ').trim();
      if (cleanText === '') {
        if (requiredFields.includes(fieldName)) {
          validation.addIssue('required');
        }
        return null;
      }
      const {data, error} = fieldSchema.safeParse(cleanText);
      if (error) {
        validation.addIssue(error.issues[0].message);
      }
      return data;
    });

  const fields = Object.entries(createFieldSchemas(context)).map(
    ([fieldName, fieldSchema]) => [
      fieldName,
      createField(fieldName, fieldSchema),
    ],
  );
  return z.object(Object.fromEntries(fields));
}
