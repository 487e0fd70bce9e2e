const INVITE_LINK_PATTERN = /\/invite\/([0-9a-f]{32})/i
const BARE_TOKEN_PATTERN = /^([0-9a-f]{32})$/i
/** Spaces, line breaks, soft hyphens and direction marks, which mail and chat apps insert. */
const SEPARATOR_PATTERN = /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g

/** Returns the token in an invite link, in a message that contains one, or on its own. */
export function findInviteToken(text: string): string | null {
  const compactText = text.replace(SEPARATOR_PATTERN, '')
  const match = INVITE_LINK_PATTERN.exec(compactText) ?? BARE_TOKEN_PATTERN.exec(compactText)
  return match?.[1]?.toLowerCase() ?? null
}
