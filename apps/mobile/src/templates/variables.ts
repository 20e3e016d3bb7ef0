// The `{{variable}}` syntax of a template's body.

const VARIABLE = /\{\{(\w+)\}\}/;

export interface BodyPart {
  text: string;
  isVariable: boolean;
}

export function splitBody(body: string): BodyPart[] {
  return body.split(VARIABLE).map((text, index) => ({ text, isVariable: index % 2 === 1 }));
}

export function listVariables(body: string): string[] {
  return [...new Set(splitBody(body).flatMap(part => (part.isVariable ? part.text : [])))];
}

/** Returns the first of `dato1`, `dato2`… that `body` does not use. */
export function createVariableName(body: string): string {
  const used = listVariables(body);
  let number = 1;
  while (used.includes(`dato${number}`)) {
    number += 1;
  }
  return `dato${number}`;
}
