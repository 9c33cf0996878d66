import { createServiceError } from '../device/serviceError';

export const MAX_VALUE_BYTES = 2 * 1024 * 1024;

const MAX_BYTES_PER_CODE_UNIT = 3;

const exceedsSizeLimit = value =>
  value.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
  new TextEncoder().encode(value).length > MAX_VALUE_BYTES;

const validateEntry = ([key, value]) => {
  if (typeof value !== 'string') {
    throw createServiceError(
      'invalid_value',
      `The value of "${key}" is not a string.`,
    );
  }
  if (exceedsSizeLimit(value)) {
    throw createServiceError(
      'value_too_large',
      `The value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes.`,
    );
  }
};

/** `values` is the backing Map, from key to string. */
export const createFakeStorage = (values = new Map()) => ({
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
  setMany: async entries => {
    Object.entries(entries).forEach(validateEntry);
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  },
  clear: async () => values.clear(),
});
