import type { QueryField } from './fields';
import type { Token } from './lexer';

export type TermSyntax = Extract<Token, { kind: 'term' }> & {
  field?: QueryField;
};

/** A query as it was written, less whatever had nothing to act on. */
export type Syntax =
  | TermSyntax
  | { kind: 'not'; child: Syntax }
  /** Brackets or a plus sign, which only stop partial names from matching. */
  | { kind: 'exact'; child: Syntax }
  | { kind: 'and' | 'or'; children: Syntax[] };

export function hasBalancedBrackets(tokens: Token[]): boolean {
  let depth = 0;
  for (const { kind } of tokens) {
    depth += Number(kind === 'open') - Number(kind === 'close');
    if (depth < 0) {
      return false;
    }
  }
  return depth === 0;
}

function combine(kind: 'and' | 'or', children: Syntax[]): Syntax | undefined {
  return children.length > 1 ? { kind, children } : children[0];
}

function wrap(kind: 'not' | 'exact', child?: Syntax): Syntax | undefined {
  return child && { kind, child };
}

function isJoiner({ kind }: Token): boolean {
  return kind === 'and' || kind === 'or' || kind === 'comma';
}

function takeOperand(queue: Token[], field?: QueryField): Syntax | undefined {
  const token = queue[0];
  if (!token || token.kind === 'close' || isJoiner(token)) {
    return undefined;
  }
  queue.shift();
  switch (token.kind) {
    case 'term':
      return /[\p{L}\p{N}&]/u.test(token.text)
        ? { ...token, field }
        : undefined;
    case 'field':
      return takeOperand(queue, token.field);
    case 'webField':
      takeOperand(queue);
      return undefined;
    case 'not':
      return wrap('not', takeOperand(queue, field));
    case 'open': {
      const group = takeGroup(queue, field);
      queue.shift();
      return wrap('exact', group);
    }
    default:
      return wrap('exact', takeOperand(queue, field));
  }
}

/** Reads up to a closing bracket: alternatives, each a row of ANDed operands. */
function takeGroup(queue: Token[], field?: QueryField): Syntax | undefined {
  const alternatives: Syntax[][] = [];
  let joiner: Token | undefined;
  while (queue[0] && queue[0].kind !== 'close') {
    if (isJoiner(queue[0])) {
      joiner = queue.shift();
      continue;
    }
    const operand = takeOperand(queue, field);
    if (!operand) {
      continue;
    }
    const row = alternatives.at(-1);
    // "a, b" lists alternatives, but "a, not b" excludes.
    const isAlternative =
      joiner?.kind === 'or' ||
      (joiner?.kind === 'comma' && operand.kind !== 'not');
    if (!row || isAlternative) {
      alternatives.push([operand]);
    } else {
      row.push(joiner ? { kind: 'exact', child: operand } : operand);
    }
    joiner = undefined;
  }
  return combine(
    'or',
    alternatives.flatMap(row => combine('and', row) ?? []),
  );
}

/** Builds the tree of balanced tokens; a query with no terms has none. */
export function parseSyntax(tokens: Token[]): Syntax | undefined {
  return takeGroup([...tokens]);
}
