import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import { LIMITS } from '../limits.js';
import { invalid } from './ApiError.js';

const PART_NAMES = { body: 'The body', querystring: 'The query', params: 'The path' };

function buildAjv(options) {
  const shared = { useDefaults: true, allowUnionTypes: true, discriminator: true };
  return addFormats(new Ajv({ ...shared, strictTypes: false, ...options }));
}

function describe({ instancePath, keyword, params, message }, part) {
  const field = instancePath.slice(1).replaceAll('/', '.');
  const inside = (name) => [field, name].filter(Boolean).join('.');
  if (keyword === 'required') return `${inside(params.missingProperty)} is required.`;
  if (keyword === 'additionalProperties') {
    return `${inside(params.additionalProperty.slice(0, 100))} is not a known field.`;
  }
  if (keyword === 'enum') return `${field} must be one of: ${params.allowedValues.join(', ')}.`;
  if (keyword === 'discriminator') return `${inside(params.tag)} is not one of the known values.`;
  return `${field || PART_NAMES[part]} ${message}.`;
}

function nestsDeeperThan(limit, json) {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '"') inString = !inString;
    else if (inString) index += character === '\\' ? 1 : 0;
    else if (character === ']' || character === '}') depth--;
    else if ((character === '[' || character === '{') && ++depth > limit) return true;
  }
  return false;
}

/** A body is taken as sent: nothing is coerced or dropped. Only a URL's text is read as numbers. */
export function validateStrictly(app) {
  const forBodies = buildAjv();
  const forUrls = buildAjv({ coerceTypes: true });
  app.setValidatorCompiler(({ schema, httpPart }) =>
    (httpPart === 'body' ? forBodies : forUrls).compile(schema),
  );
  app.setSchemaErrorFormatter(([first], part) => invalid(describe(first, part)));

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') return done(null, undefined);
    if (nestsDeeperThan(LIMITS.jsonDepth, text)) {
      return done(invalid(`The body nests deeper than ${LIMITS.jsonDepth} levels.`));
    }
    return parseJson(request, text, done);
  });
}
