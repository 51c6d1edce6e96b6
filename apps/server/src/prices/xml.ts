import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';

/** Attributes become fields, and the named elements are lists even when there is only one. */
export function readXml(body: string, lists: string[]): unknown {
  // A reply that was cut short would otherwise parse, and its last price would fill the day.
  SyntaxValidator.validate(body);
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseAttributeValue: true,
    removeNSPrefix: true,
    processEntities: false,
    isArray: (name) => lists.includes(name),
  }).parse(body);
}
