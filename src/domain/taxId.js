import {cnpj, cpf} from 'cpf-cnpj-validator';
import {applyMask} from './inputMask';

const CPF_PREFIX = /^\d{0,11}$/;

export function normalizeTaxId(text) {
  return text.toUpperCase().replace(/[^0-9A-Z]/g, '');
}

export function isValidTaxId(text) {
  const taxId = normalizeTaxId(text);
  return CPF_PREFIX.test(taxId) ? cpf.isValid(taxId) : cnpj.isValid(taxId);
}

/** Formats a complete or partly typed CPF or CNPJ. */
export function formatTaxId(text) {
  const taxId = normalizeTaxId(text);
  const mask = CPF_PREFIX.test(taxId) ? '###.###.###-##' : '##.###.###/####-##';
  return applyMask(taxId, mask);
}
