function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Words that tell the reader to sign in, pay or claim. Honest sites rarely name themselves so. */
export const STRONG_LURE_WORDS = new Set(
  splitWords(`
    login logon signin signon auth authenticate authentication authorize authorise sso password
    verify verified verification validate validation confirm confirmation kyc otp
    secure secured account accounts acct unlock locked unblock blocked suspended restricted
    reactivate activate activation recover recovery restore reset unauthorized unauthorised
    alert alerts fraud billing invoice overdue unpaid payee update renewal expired
    refund refunds rebate claim reward rewards redeem prize giveaway airdrop voucher
    redelivery redeliver reschedule undelivered tracking parcel postage customs
    toll tolls penalty violation infringement appeal helpdesk wallet
  `),
);

/** Words that many honest names contain, but that make a brand's name look like its service. */
export const WEAK_LURE_WORDS = new Set(
  splitWords(`
    security support help helpline customer service services online portal official access id
    user client member manage review notice notification message msg status check case resolve
    cancel renew subscription membership device protect protection identity sign mail webmail
    bank banking netbanking card cards pay payment payments bill bills fee fees fine fines charge
    transfer etransfer deposit tax benefit benefits bonus gift points promo offer offers winner
    track delivery deliver shipment shipping package order orders return returns missed address depot
  `),
);

/** Words that carry no meaning of their own in a web address. */
export const FILLER_WORDS = new Set(
  splitWords(`
    my your the get now new e web app mobile info center centre connect sync
    www com net org co gov us usa uk gb ca au nz ie in sg
  `),
);
