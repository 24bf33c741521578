const VARIANTS_BY_WORD = {
  account: "acct acc a/c accnt",
  and: "nd",
  because: "cos coz cuz bc",
  center: "centre",
  congratulations: "congrats congratulation",
  favor: "favour",
  hour: "hr h",
  hours: "hrs",
  information: "info informations",
  license: "licence",
  message: "msg",
  minutes: "mins",
  neighbor: "neighbour",
  neighborhood: "neighbourhood",
  neighbors: "neighbours",
  number: "num nbr",
  offense: "offence",
  please: "pls plz plse kindly",
  program: "programme",
  text: "txt",
  tomorrow: "tmrw tmr tomoz",
  transaction: "txn trxn",
  you: "u",
  your: "ur",
};

/** Abbreviations and regional spellings, mapped to the word that the rules use. */
export const WORD_VARIANTS = new Map(
  Object.entries(VARIANTS_BY_WORD).flatMap(([word, variants]) =>
    variants.split(" ").map((variant) => [variant, word] as const),
  ),
);
