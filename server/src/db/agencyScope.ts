import {
  AliasNode,
  IdentifierNode,
  OperationNodeTransformer,
  TableNode,
  sql,
  type FromNode,
  type JoinNode,
  type KyselyPlugin,
  type OperationNode,
  type QueryId,
} from 'kysely';
import { decodeRow } from './encoding';
import { tables, type TableName } from './tables';

/** Swaps each table, also in joins and subqueries, for that table's rows of one agency. */
class AgencyScope extends OperationNodeTransformer {
  readonly tablesRead = new Set<TableName>();
  readonly #agencyId: string;

  constructor(agencyId: string) {
    super();
    this.#agencyId = agencyId;
  }

  protected override transformFrom(node: FromNode): FromNode {
    const from = super.transformFrom(node);
    return { ...from, froms: from.froms.map(source => this.#scope(source)) };
  }

  protected override transformJoin(node: JoinNode): JoinNode {
    const join = super.transformJoin(node);
    return { ...join, table: this.#scope(join.table) };
  }

  #scope(source: OperationNode): OperationNode {
    const table = AliasNode.is(source) ? source.node : source;
    if (!TableNode.is(table)) {
      return source;
    }
    const { name } = table.table.identifier;
    if (name in tables) {
      this.tablesRead.add(name as TableName);
    }
    const ownRows = sql`(select * from ${sql.table(name)} where "agencyId" = ${this.#agencyId})`;
    return AliasNode.create(
      ownRows.toOperationNode(),
      AliasNode.is(source) ? source.alias : IdentifierNode.create(name),
    );
  }
}

const tablesRead = new WeakMap<QueryId, Set<TableName>>();

/** Limits a select to one agency and decodes its rows. */
export function agencyScope(agencyId: string): KyselyPlugin {
  return {
    transformQuery({ node, queryId }) {
      const scope = new AgencyScope(agencyId);
      tablesRead.set(queryId, scope.tablesRead);
      return scope.transformNode(node);
    },
    async transformResult({ result, queryId }) {
      for (const table of tablesRead.get(queryId) ?? []) {
        result.rows.forEach(row => decodeRow(table, row));
      }
      return result;
    },
  };
}
