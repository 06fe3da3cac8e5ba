import type { Syntax, TermSyntax } from './syntax';

function uses(kind: 'and' | 'or', syntax: Syntax): boolean {
  switch (syntax.kind) {
    case 'term':
      return false;
    case 'not':
    case 'exact':
      return uses(kind, syntax.child);
    default:
      return (
        syntax.kind === kind || syntax.children.some(child => uses(kind, child))
      );
  }
}

function writeTerm(term: TermSyntax, typed: string): string {
  const source = typed.slice(term.start, term.end).replace(/\s+/g, ' ');
  const text =
    term.form === 'quoted'
      ? `"${source.replace(/["“”„«»]/g, '').trim()}"`
      : source;
  return term.field ? `${term.field}:${text}` : text;
}

function write(syntax: Syntax, typed: string, within?: Syntax['kind']): string {
  switch (syntax.kind) {
    case 'term':
      return writeTerm(syntax, typed);
    case 'exact':
      return write(syntax.child, typed, within);
    case 'not':
      return `NOT ${write(syntax.child, typed, 'not')}`;
    default: {
      const text = syntax.children
        .map(child => write(child, typed, syntax.kind))
        .join(` ${syntax.kind.toUpperCase()} `);
      return within && within !== syntax.kind ? `(${text})` : text;
    }
  }
}

/** Spells out a query that mixes AND with OR, with brackets added. */
export function describeReading(syntax: Syntax, typed: string): string | null {
  return uses('and', syntax) && uses('or', syntax)
    ? write(syntax, typed)
    : null;
}
