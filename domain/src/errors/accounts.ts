export const accountErrors = {
  wrong_code: 'This code is wrong or has expired.',
  short_codes_stopped: 'Too many wrong codes were tried. Ask for a new code, which will be longer.',
  too_many_codes: 'Several codes are already on their way. Use one of them, or ask again in ten minutes.',
  mail_not_sent: 'The code could not be mailed. Try again in a moment.',
  already_in_company: 'You already belong to a company.',
  company_not_closable: 'Only the sole member of a company with no orders can close it.',
  last_admin: 'The last admin cannot leave or be demoted.',
  already_member: 'This person is already in your team.',
  invite_closed: 'This invitation has been revoked or used.',
  too_many_invites: 'A company can send {{max}} team invitations a day. Try again tomorrow.',
} as const;
