/**
 * Sentence templates for the audit log. `{field}` stands for one of the entry's
 * values, formatted, and `{record}` for the entity's `record` template.
 */
export interface EntityWording {
  record: string;
  /** The name in the filter, where the table's name would not do. */
  label?: string;
  /** Templates by action, where the default would not do. */
  actions?: Record<string, string>;
  /** Templates for an entry that sets a field, and for one that clears it. */
  toggles?: Record<string, [whenSet: string, whenCleared?: string]>;
}

export const defaultActions: Record<string, string> = {
  create: 'added {record}',
  delete: 'removed {record}',
};

export const defaultToggles: EntityWording['toggles'] = {
  archived: ['archived {record}', 'restored {record}'],
};

export const entityWordings: Record<string, EntityWording> = {
  badge_awards: {
    record: 'badge {badgeId}',
    actions: {
      create: 'awarded {record} to {personId}',
      delete: 'took {record} back from {personId}',
    },
  },
  badges: {record: 'badge {name}'},
  ballots: {record: 'poll “{pollId}”', actions: {create: 'voted in {record}'}},
  bank_lines: {record: 'a bank credit of {amountMinor}', label: 'Bank credits'},
  billing_runs: {
    record: 'the {feeType} billing for {period}',
    actions: {
      create: 'ran {record}',
      mailed: 'mailed the invoices of {record}',
    },
    toggles: {voidReason: ['voided {record}']},
  },
  bookings: {record: 'a booking of {facilityId} for {personId}'},
  catalog_items: {record: 'item {name}', label: 'Catalogue items'},
  document_signers: {
    record: 'signer {email} of “{documentId}”',
    toggles: {
      signedAt: ['gave their signature for “{documentId}”'],
      declinedAt: ['withheld their signature from “{documentId}”'],
      viewedAt: ['opened the link to “{documentId}”'],
      remindedAt: ['sent a reminder to {record}'],
    },
  },
  documents: {
    record: 'document “{title}”',
    actions: {
      sent: 'sent {record} for signing',
      viewed: 'viewed {record}',
      signed: 'signed {record}',
      declined: 'declined to sign {record}',
      reminded: 'reminded {signerEmail} to sign {record}',
      link_replaced: 'sent {signerEmail} a new link to {record}',
      cancelled: 'cancelled {record}',
      hash_mismatch: 'found the stored PDF of {record} altered',
      completed: 'completed and sealed {record}',
    },
  },
  exports: {record: '{name}', actions: {export: 'exported {record}'}},
  facilities: {record: 'facility {name}'},
  facility_closures: {record: 'a closure of {facilityId}'},
  fee_assignments: {record: 'fee {feeScheduleId} for {personId}'},
  fee_schedules: {record: 'fee {name}'},
  files: {record: 'file {name}'},
  follow_ups: {
    record: 'a follow-up note on {invoiceId}',
    label: 'Follow-up notes',
  },
  imports: {
    record: 'the import of {name}',
    actions: {create: 'started {record}'},
  },
  incident_comments: {record: 'a comment on incident “{incidentId}”'},
  incident_photos: {record: 'a photo of incident “{incidentId}”'},
  incidents: {
    record: 'incident “{title}”',
    actions: {create: 'reported {record}'},
    toggles: {assigneeId: ['assigned {record} to {assigneeId}']},
  },
  invoices: {
    record: 'invoice {number} for {debtorId}',
    actions: {create: 'issued {record}'},
    toggles: {voidedAt: ['voided {record}']},
  },
  join_codes: {
    record: 'the join code',
    actions: {
      create: 'turned on {record}',
      update: 'replaced {record}',
      delete: 'turned off {record}',
    },
  },
  mails: {record: 'a mail to {email}', label: 'Mail'},
  meeting_attendees: {
    record: 'meeting “{meetingId}”',
    actions: {
      create: 'marked {personId} present at {record}',
      delete: 'marked {personId} absent from {record}',
    },
  },
  meetings: {
    record: 'meeting “{title}”',
    toggles: {
      minutesPublished: [
        'published the minutes of {record}',
        'withdrew the minutes of {record}',
      ],
    },
  },
  memberships: {
    record: 'the membership of {userId}',
    actions: {
      create: 'added {userId} as {role}',
      account_deleted: 'belonged to {name}, who deleted it',
    },
  },
  messages: {
    record: 'a message in the conversation with {personId}',
    actions: {create: 'wrote {record}'},
  },
  minutes_documents: {record: 'the minutes of “{meetingId}”', label: 'Minutes'},
  office_terms: {
    record: 'the term of {personId} as {title}',
    label: 'Terms of office',
  },
  orders: {
    record: 'order {number}',
    actions: {create: 'placed {record} for {totalMinor}'},
    toggles: {refundedOn: ['refunded {record}']},
  },
  payments: {
    record: 'a payment of {amountMinor} on {invoiceId}',
    actions: {create: 'recorded {record}', mailed: 'mailed receipt {number}'},
    toggles: {
      reversedPaymentId: [
        'reversed payment {reversedPaymentId} on {invoiceId}',
      ],
    },
  },
  people: {record: '{name}'},
  points_entries: {
    record: '{balanceDelta} for {personId}',
    label: 'Points',
    actions: {create: 'recorded {record}'},
  },
  polls: {record: 'poll “{question}”'},
  posts: {record: 'post “{title}”'},
  promotions: {record: 'promotion {name}'},
  registrations: {
    record: 'the sign-up of {personId} for “{postId}”',
    label: 'Sign-ups',
    toggles: {
      attended: [
        'marked {personId} present at “{postId}”',
        'marked {personId} absent from “{postId}”',
      ],
    },
  },
  reminders: {
    record: 'a reminder for {invoiceId}',
    actions: {create: 'sent {record}'},
  },
  residencies: {
    record: 'the residency of {personId} in {unitId}',
    actions: {
      create: 'moved {personId} into {unitId}',
      delete: 'moved {personId} out of {unitId}',
    },
  },
  statement_mailings: {
    record: 'the statement of {debtorId}',
    label: 'Mailed statements',
    actions: {create: 'mailed {record}'},
  },
  tiers: {record: 'tier {name}'},
  units: {record: 'unit {label}'},
  visitors: {
    record: 'visitor {name}',
    actions: {conflict: 'was too late to mark {record} {requestedStatus}'},
  },
  voucher_issues: {
    record: 'voucher {voucherId} for {personId}',
    label: 'Issued vouchers',
    actions: {create: 'issued {record}'},
    toggles: {
      revokedAt: ['took back {record}'],
      redeemedAt: ['redeemed {record}', 'restored {record}'],
    },
  },
  vouchers: {record: 'voucher {code}'},
  workspaces: {
    record: 'workspace {name}',
    label: 'Workspace settings',
    actions: {create: 'created {record}'},
  },
};
