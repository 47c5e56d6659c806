import type { ReceiptUnit } from "./receiptFields";

// Every pattern matches lower-case text without accents. Long words match anywhere, because
// recognition drops spaces. Short words must stand alone.

function createWordPattern(longWords: string, shortWords: string): string {
  const toAlternatives = (words: string) => words.trim().split(/\s+/).join("|");
  return `(?:${toAlternatives(longWords)}|(?<![a-z])(?:${toAlternatives(shortWords)})(?![a-z]))`;
}

function createWordRegExp(longWords: string, shortWords: string): RegExp {
  return new RegExp(createWordPattern(longWords, shortWords));
}

const UNIT_PATTERNS: [ReceiptUnit, string][] = [
  ["kWh", "kw\\s?h"],
  ["kg", "kgs?|kilos?"],
  ["m3", "m[3³]|scm"],
  ["gal", "gall?ons?|galones|gals?|ppg|g"],
  ["L", "[l1i]\\s?it(?:res?|ers?|ros?|r[iyu]|raa?|row|r)?|ltrs?|lts?|[lℓ]"],
];
const UNIT = `(?:${UNIT_PATTERNS.map(([, pattern]) => pattern).join("|")})(?![a-z])`;
const UNIT_REGEXPS = UNIT_PATTERNS.map(
  ([unit, pattern]) => [unit, new RegExp(`(?<![a-z])(?:${pattern})(?![a-z])`)] as const,
);

export function findUnit(text: string): ReceiptUnit | null {
  return UNIT_REGEXPS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

const CURRENCY = createWordPattern(
  "[$€£₹¥৳₺₱]",
  `euros? eur usd gbp chf cad aud nzd inr lkr bdt pln czk huf sek nok dkk ron aed zar
   rs rp rm tk kr kc zł zl ft lei tl fr`,
);

export const CURRENCY_PREFIX = new RegExp(`${CURRENCY}[ .:)]*$`);
export const CURRENCY_SUFFIX = new RegExp(`^[ .]*${CURRENCY}`);
export const UNIT_PREFIX = new RegExp(`(?:^|[ (])${UNIT}[ .:)]*$`);
export const UNIT_SUFFIX = new RegExp(`^ ?\\(?${UNIT}`);
export const PER_UNIT_SUFFIX = new RegExp(
  `^ ?(?:[^\\d\\s/]{0,4} ?(?:/|per|pro) ?(?:${UNIT}|[1i|](?![a-z\\d]))|[cp]pl)`,
);
export const MINOR_UNIT_PRICE = /(?<![a-z])(?:(?:[pc¢]|ct|cents?|pence) ?(?:\/|per)|[cp]pl)|\dp\b/;
export const MULTIPLIER_PREFIX = /(?:[@×]|(?<![a-z])x|^ ?\*| (?:a|at|\*) )[ $€£]*$/;
export const MULTIPLIER_SUFFIX = /^ ?[@×x*][ $€£]*\d/;

export const PRICE_LABEL = createWordRegExp(
  `pr[il1]ce preis prix precio prezzo preco prijs hinta harga fiyat egysegar tarif
   /\\s?${UNIT} per\\s?${UNIT}`,
  "rate pp[ugl] [a-z]*pris cena pret pvp p\\.?u unit unitario",
);

export const AMOUNT_LABEL = createWordRegExp(
  `vo[l1i]um quanti cantidad cantitate menge hoeveelheid aantal volym mængde mengde maara ilosc
   mnozstvi mennyiseg miktar ga[l1i]{2}ons galones energ delivered geladen`,
  "qty qte qta qtde? cant vol litres? liters? litros litri ltrs? gals kwh",
);

export const TOTAL_LABEL = createWordRegExp(
  `t[o0]ta[l1i] totaal gesamt summ betrag bedrag montant importe importo brutto betalen betala
   yhteensa celkem razem osszesen toplam tutar pagar payer zahlen am[o0]unt belopp beløp`,
  "tot ttc sum suma sale amt value valor i\\salt to\\spay balance\\sdue",
);

export const TOTAL_PRICE_LABEL =
  /total ?(?:pri[cs]|harga)|gesamtpreis|(?:prix|precio|prezzo|preco) ?total/;

export const CARD_LABEL = createWordRegExp(
  "credit debit mastercard maestro girocard tarjeta eftpos bancomat",
  "visa amex card carte karte karta kort cb pin",
);

export const FUEL_LABEL = createWordRegExp(
  `fuel diesel petrol unlead benzin bensi benzyn gasol gazole carbura kraftstoff regular premium
   plomb plomo napedowy autogas`,
  "gas super unld sp lpg gpl cng euro\\s?9[58]",
);

export const TAX_LABEL = createWordRegExp(
  "steuer imposta impuesto",
  "(?:sales)?tax(?:es)? vat [ghpq]st [cs]gst mwst ust tva iva btw moms mva alv dph ptu afa kdv",
);

/** Makes a row with a tax word a gross figure, as in "Total incl. VAT". */
export const TAX_INCLUDED =
  /(?:tot|gesamt|summ|amount|pri|prei).*(?:in[ck]l?\b|inklus|inclu[si]|con iva)/;

export const DISCOUNT_LABEL = createWordRegExp(
  "discount rabat remise descuento desconto sconto korting nachlass coupon voucher reward saved saving",
  "disc dto rwds save sleva",
);

/** Sums of money that are not the total: payments in cash or in advance, and net sums. */
export const OTHER_SUM_LABEL = createWordRegExp(
  `change tender refund gegeben ruckgeld zuruck especes efectivo contanti entregado cambio
   wisselgeld prepa[iy] pre-?auth imponib`,
  "cash bar rendu resto troco netto net(?!\\s?(?:amount|amt|a\\spayer|payable)) ht excl?",
);

/** Figures that are no part of the sale, such as balances and pump counters. */
export const UNRELATED_LABEL = createWordRegExp(
  "balance(?!\\s?due) points punkte densit preset odomet",
  "bal [av]tot",
);

export const SUBTOTAL_LABEL = /su[bs][ -]?tota|sous[ -]?total|zwischensumme/;

/** A shop item that is priced by the pound. */
export const WEIGHED_ITEM = /\d ?lbs?\b/;

/** Directly before a number that identifies something. */
export const IDENTIFIER_PREFIX =
  /(?:#|(?<![a-z])(?:no|nr|id|tel)|pump|pompe|pompa|saule|nozzle|surtidor)[ .:]*$/;

export const DATE_LABEL = createWordRegExp("date datum fecha tarih tanggal", "dat[ao] pvm");

export const EXPIRY_LABEL = createWordRegExp(
  "expir thru through until valid valable gultig geldig jusqu scaden caduc ablauf redeem",
  "exp ends bis hasta vence before",
);

/** The beginnings of each month's names, January first. */
export const MONTH_NAMES = [
  /^(?:jan|ene|gen|sty)/,
  /^(?:fe[bv]|lut)/,
  /^(?:mar|mrz|mrt|maa)/,
  /^(?:a[pvb]r|kwi)/,
  /^(?:ma[yigj]|mei)/,
  /^(?:jun|juin|giu|cze)/,
  /^(?:jul|juil|lug|lip)/,
  /^(?:aug|aou|ago|sie)/,
  /^(?:se[pt]|wrz)/,
  /^(?:o[cktu]t|paz)/,
  /^(?:nov|lis)/,
  /^(?:de[czs]|dic|gru)/,
];
