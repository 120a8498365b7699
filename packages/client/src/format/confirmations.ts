/** The question before an action that is hard to undo. */
export interface ConfirmationTexts {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The heading above the error if the action fails. */
  failureTitle?: string;
}

export const CONFIRMATIONS = {
  discardChanges: {
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  leaveLink: {
    title: 'Leave without the link?',
    message: 'It can’t be shown again, and nobody can open the secret without it.',
    confirmLabel: 'Leave anyway',
    cancelLabel: 'Stay',
  },
  lockAllSecrets: {
    title: 'Lock all secrets?',
    message:
      'Every active link stops working at once, including any that the filter hides. You can unlock them one by one.',
    confirmLabel: 'Lock all',
    failureTitle: 'Not locked: your links may still be opened',
  },
  deleteSecret: {
    title: 'Delete this secret?',
    message: 'Its link stops working for good. The access log is kept for 30 days.',
    confirmLabel: 'Delete secret',
    failureTitle: 'Not deleted',
  },
  leaveResponse: {
    title: 'Leave without the response?',
    message: 'Each view uses one of its opens. After the last one it can’t be shown again.',
    confirmLabel: 'Leave anyway',
    cancelLabel: 'Stay',
  },
  rejectResponse: {
    title: 'Reject this response?',
    message: 'It is destroyed unread, and the envelope can’t be used again.',
    confirmLabel: 'Reject response',
    failureTitle: 'Not rejected',
  },
  deleteEnvelope: {
    title: 'Delete this envelope?',
    message: 'Its link stops working, and any response is destroyed.',
    confirmLabel: 'Delete envelope',
    failureTitle: 'Not deleted',
  },
  deleteTemplate: {
    title: 'Delete this template?',
    message: 'Secrets that were made from it keep their settings.',
    confirmLabel: 'Delete template',
    failureTitle: 'Not deleted',
  },
  deleteLabel: {
    title: 'Delete this label?',
    message: 'It comes off every secret and template. Who can open them doesn’t change.',
    confirmLabel: 'Delete label',
    failureTitle: 'Not deleted',
  },
  removeSecurityKey: {
    title: 'Remove this security key?',
    message: 'Secrets that accept only this key can never be opened again.',
    confirmLabel: 'Remove key',
    failureTitle: 'Not removed',
  },
  revokeInvitation: {
    title: 'Revoke this invitation?',
    message: 'The link in their email stops working.',
    confirmLabel: 'Revoke invitation',
    failureTitle: 'Not revoked',
  },
  removeMember: {
    title: 'Remove this member?',
    message: 'Their live organisation secrets are locked, and they can’t unlock them.',
    confirmLabel: 'Remove member',
    failureTitle: 'Not removed',
  },
  leaveOrganisation: {
    title: 'Leave this organisation?',
    message: 'The live secrets that you created as a member are locked, and you can’t unlock them.',
    confirmLabel: 'Leave organisation',
    failureTitle: 'You’re still a member',
  },
  signOutOtherDevices: {
    title: 'Sign out other devices?',
    message: 'Every other phone, browser and extension will have to sign in again.',
    confirmLabel: 'Sign them out',
    failureTitle: 'Not signed out',
  },
  deleteAccount: {
    title: 'Delete your account?',
    message:
      'All your secrets, envelopes and access logs are destroyed, and every link stops working. This can’t be undone.',
    confirmLabel: 'Delete my account',
    failureTitle: 'Not deleted',
  },
} satisfies Record<string, ConfirmationTexts>;
