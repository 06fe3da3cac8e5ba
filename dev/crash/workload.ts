import {
  addCard,
  addOpenJob,
  addTrigger,
  stageId,
  type User,
} from '../support';
import {
  createCandidateOperation,
  createEditOperation,
  createMailOperation,
  createMoveOperation,
  createUploadOperation,
  type Connection,
  type Operation,
} from './operations';

/** A client that sends operations sequentially and retries each until it is acknowledged. */
export type Writer = {
  createOperation(index: number): Operation;
  acknowledged: Operation[];
  /** The length of the prefix of `acknowledged` that has been verified. */
  verifiedCount: number;
  /** Sent, but not acknowledged. */
  pending?: Operation;
};

export type Workload = {
  writers: Writer[];
  /** A move to this stage must queue an email in the same transaction. */
  triggerStageId: string;
};

export async function createWorkload(user: User): Promise<Workload> {
  const job = await addOpenJob(user);
  const triggerStageId = await stageId(user, 'Offer');
  const otherStageId = await stageId(user, 'Interview');
  await addTrigger(user, 'stage_entered', triggerStageId);
  const applications = [
    await addCard(user, job.id),
    await addCard(user, job.id),
  ];
  const factories: Writer['createOperation'][] = [
    createCandidateOperation,
    createUploadOperation,
    createMailOperation,
    ...applications.flatMap(application => [
      (index: number) =>
        createMoveOperation(
          application,
          index % 2 === 0 ? triggerStageId : otherStageId,
        ),
      () => createEditOperation(application),
    ]),
  ];
  return {
    triggerStageId,
    writers: factories.map(createOperation => ({
      createOperation,
      acknowledged: [],
      verifiedCount: 0,
    })),
  };
}

/** Retries the pending operation, or sends a new one if none is pending. */
export async function sendNextOperation(
  connection: Connection,
  writer: Writer,
): Promise<void> {
  writer.pending ??= writer.createOperation(writer.acknowledged.length);
  await writer.pending.send(connection);
  writer.acknowledged.push(writer.pending);
  writer.pending = undefined;
}
