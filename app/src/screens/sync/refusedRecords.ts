import { recordTypes, type RecordType } from '@deskhand/core';
import type { Command } from '../../redux/slice/outboxSlice';
import { getRecordRoute } from '../../api/getRecordRoute';

type RecordRef = { recordType: RecordType; recordId: string };
type Naming = Partial<
  RecordRef & { about: RecordRef } & Record<`${RecordType}Id`, string>
>;

/** The type of record whose form made this command, if one did. */
export function formTypeOf({ route }: Command): RecordType | undefined {
  return recordTypes.find(
    type =>
      route === getRecordRoute('create', type) ||
      route === getRecordRoute('update', type),
  );
}

/** The records that must exist for a command to be taken. */
export function recordsNeededBy(command: Command): RecordRef[] {
  const { route, request } = command;
  const body: Naming = request.body ?? {};
  return [
    ...recordTypes.map(type => ({
      recordType: type,
      recordId: body[`${type}Id`],
    })),
    {
      recordType: route === 'addCandidates' ? 'job' : formTypeOf(command),
      recordId: request.params?.id,
    },
    body.about ?? body,
  ].filter((named): named is RecordRef =>
    Boolean(named.recordType && named.recordId),
  );
}
