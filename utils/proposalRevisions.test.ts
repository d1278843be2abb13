import type { Proposal } from '@/types/records';

import { findCurrentRevision, listRevisions } from './proposalRevisions';

const ATTEMPTED_AT = '2027-03-04T12:00:00.000Z';

function buildProposal(revision: number, deliveryStatus: Proposal['deliveryStatus']) {
  return { revision, deliveryStatus, attemptedAt: ATTEMPTED_AT } as Proposal;
}

test('revisions are the sent and pending proposals, newest first', () => {
  const proposals = [
    buildProposal(1, 'sent'),
    buildProposal(3, 'failed'),
    buildProposal(2, 'pending'),
  ];

  expect(listRevisions(proposals).map(({ revision }) => revision)).toEqual([2, 1]);
});

test('the latest revision is current when every edit came before it', () => {
  const revision = buildProposal(1, 'sent');

  expect(findCurrentRevision([revision], ['2027-03-04T11:59:59.999Z', null])).toBe(revision);
});

test('an edit after the latest revision outdates it', () => {
  const editTimes = ['2027-03-04T12:00:00.001Z'];

  expect(findCurrentRevision([buildProposal(1, 'sent')], editTimes)).toBeUndefined();
});

test('a draft that was only previewed leaves the latest revision current', () => {
  const revision = buildProposal(1, 'sent');

  expect(findCurrentRevision([revision, buildProposal(2, null)], [])).toBe(revision);
});

test('a draft that failed to send outdates the latest revision', () => {
  const proposals = [buildProposal(1, 'sent'), buildProposal(2, 'failed')];

  expect(findCurrentRevision(proposals, [])).toBeUndefined();
});
