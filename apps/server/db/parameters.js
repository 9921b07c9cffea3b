/** PostgreSQL refuses NUL in text, so neither engine is given one. JSON text has it escaped. */
export const withoutNul = (parameters) =>
  parameters.map((value) =>
    typeof value === 'string' && value.includes('\0') ? value.replaceAll('\0', '\uFFFD') : value,
  );
