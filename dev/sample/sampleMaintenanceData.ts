import type { Candidate } from '@deskhand/core';
import { addCandidate, type User } from '../support';
import { importSheet } from '../support/imports';

export const sampleCsv = `Name,Email,Job title,Location,Skills
Bea Lockwood,bea.lockwood@example.com,Payroll Clerk,York,"Payroll, Sage"
Otto Reinholt,otto.reinholt@example.com,Buyer,Leeds,"Procurement, Excel"
Mina Farouk,mina.farouk@example.com,Credit Controller,Hull,"Credit control, SAP"
Carl Unwin,,Buyer,Selby,Procurement
`;

/** Adds a finished import, a duplicate of `original` and a deleted candidate. */
export async function addSampleMaintenanceData(
  manager: User,
  original: Candidate,
): Promise<void> {
  await importSheet(manager, sampleCsv);
  await addCandidate(manager, {
    firstName: original.firstName,
    lastName: original.lastName,
    email: original.email,
    phone: '07700 900871',
    title: 'Lead Platform Engineer',
    location: 'Cardiff',
    skills: ['Kubernetes', 'Terraform'],
    allowDuplicate: true,
  });
  const { id } = await addCandidate(manager, {
    firstName: 'Rory',
    lastName: 'Ellwood',
    email: 'rory.ellwood@example.com',
  });
  await manager.call('deleteCandidate', { params: { id } });
}
