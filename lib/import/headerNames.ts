import { type KeywordRules, toKeywords } from "./cells/keywords";
import type { Field } from "./source";

/** A header whose field depends on the other columns or on the cells below it. */
type VagueHeader =
  | "vaguePrice"
  | "vagueCost"
  | "vagueMileage"
  | "vagueAmount"
  | "vagueDistance"
  | "vagueFuel"
  | "vagueType"
  | "description";

export type HeaderMeaning = Field | VagueHeader | "ignored";

const VOLUME =
  "(l|lt|ltrs?|lit(er|re|ro)s?|litr[iy]?|(us |uk |imp )?gal(lon)?s?|galones|kwh|kg|m3|л|литр[а-я]*)";
const CURRENCY = "([$£¥€₹৳]|eur|euros?|usd|gbp|inr|rs|chf|sek|nok|dkk|pln|kr|dollars?|pounds?)";

/** Of two headers with one meaning, the one that matches the earlier rule gets the field. */
const HEADER_RULES: KeywordRules<HeaderMeaning> = [
  ["date", /^(date|datum|data|fecha|дата|tarih|日期|日付|(fuel ?up|fill ?up|service) ?date)$/],
  // Derived figures and bookkeeping, which share words with the fields below.
  [
    "ignored",
    /mpg|kmpl|(km|mi|miles?) per |per (100|km|mi|day|month|year)|100 ?km|econom|efficien|average|\bavg|cumul|running|to date|since purchase|^(prev|previous|last|start|next) |date ?added|created|updated|system|percent|capacity|discount|station ?id|^days|^bc /,
  ],
  ["missedPrevious", /missed|skipped|vergessen|verpasst/],
  ["isPartial", /partial|teil(be)?tank|parcial|partiel/],
  [
    "isFull",
    /full(?! (cost|price))|^filled( ?(up|tank))?$|tank ?filled|^fill ?(up )?type|\bvoll|tankart|plein|lleno|pieno|cheio|complet|pełn|полн/,
  ],
  ["amountUnit", /^((fuel|volume|amount|quantity) ?)?unit$|^einheit$/],
  ["currency", /^(currency|wahrung|devise|moneda|moeda|valuta|валюта)/],
  ["paymentMethod", /payment|paid (with|by)|zahlung|paiement|\bpago\b|pagamento|оплат/],
  [
    "fuelType",
    /(fuel|gas|petrol) ?(type|grade)|type of fuel|^grade$|sorte|tipo (de )?combust|(тип|вид) топлива/,
  ],
  [
    "unitPrice",
    new RegExp(
      `(per|pro|par|por|au|al|za|за) ?(${VOLUME}|unit)( |$)|(unit|lit(er|re)|gallon|volume) ?(price|cost|pr[ei]+j?s)|^(price|cost|prix|precio|preco|prezzo|preis) ${VOLUME}$|unitari|unitaire|^(ppl|ppg|cpl|(fuel )?rate)( |$)`,
    ),
  ],
  ["tripDistance", /trip|teil ?km|driven|travell?ed|gefahren|since|tageskilo|parcour|recorrid/],
  [
    "odometer",
    /\bodo|(km|kilometer|tacho|teller|matar) ?(stand|stallning|reading)|tacho|meter reading|kilometra[gj]|quilometragem|compteur|contachilometri|przebieg|licznik|total (km|miles|distance|mileage)|одометр|пробег|里程|走行距離/,
  ],
  ["date", /date\b|^date|datum|^data |fecha|timestamp|^when$|дата/],
  ["time", /^(time|uhrzeit|zeit|heure|hora|ora|время)$/],
  ["day", /^(day|tag|jour|dia|giorno|dag|день)$/],
  ["month", /^(month|monat|mois|mes|mese|maand|месяц)$/],
  ["year", /^(year|jahr|annee|an+o|jaar|год)$/],
  [
    "amount",
    new RegExp(
      `^(total )?${VOLUME}( total)?$|volum|quantit|\\bqty|menge|cantidad|ilosc|fuel ?consumed|объем|количество|給油量|加油量`,
    ),
  ],
  [
    "type",
    /^(services?|work|category|kategorie|categori[ae]|kostenart)$|(service|expense|cost) ?(type|category)|type of/,
  ],
  ["title", /^((cost ?)?title|titel|bezeichnung)$/],
  ["total", /^total( ?(cost|price|paid|amount|spent))?$/],
  ["vagueCost", /^((fuel|gas) )?cost$/],
  [
    "total",
    /total|totaal|gesamt|cost|kost|paid|spent|betrag|summe|bedrag|montant|\bcout|importe?|custo\b|valor|сумма|стоимость|金额|金額/,
  ],
  ["vaguePrice", /price|preis|prix|precio|preco|prezzo|prijs|\bpris|cena|цена/],
  ["amount", new RegExp(`(^| )${VOLUME}( |$)|^(fuel|gas) ?(added|filled|used|amount)|getankt`)],
  ["total", new RegExp(`(^| )${CURRENCY}$`)],
  ["vagueAmount", /^(amount|amt)/],
  ["vagueMileage", /mile?age/],
  ["vagueDistance", /^(kms?|kilomet\w+|mi|miles|distan\w+|strecke|reading|км)( |$)/],
  [
    "vagueFuel",
    /^(fuel|gas|petrol|diesel|benzin|kraftstoff|carburante?|combusti[bv]\w+|paliwo|топливо)$/,
  ],
  [
    "vehicle",
    /^(vehicle|car|bike|auto|fahrzeug|vehicul[eo]|veiculo|veicolo|voiture|coche|voertuig|pojazd|автомобиль)( ?name)?$/,
  ],
  [
    "vehicle",
    /^(registration|reg|(licen[cs]e |number )?plate|kennzeichen|(vehicle|car) ?(no|number|reg|id))$/,
  ],
  [
    "location",
    /station|tankstelle|gasolinera|estacion|posto|distributore|workshop|werkstatt|garage|азс|заправка/,
  ],
  [
    "location",
    /^(location|place|where|vendor|merchant|shop|local|ort|lieu|lugar)( |$)|location$|brand$|^city( optional)?$/,
  ],
  [
    "notes",
    /note|comment|remark|memo|bemerkung|notiz|kommentar|\bnotas?\b|observa|opmerking|uwagi|примечани|заметк|коммент/,
  ],
  ["vagueType", /^(type|typ|art|tipo|kind|(record|entry) ?type|f per p|fill( ?up)?)$/],

  ["description", /descri|beschreibung|^(details?|item)$/],
];

/** The meaning of `header`, with the rank of its rule: a lower rank is a closer match. */
export function findHeaderMeaning(header: string): { meaning: HeaderMeaning; rank: number } | null {
  const keywords = toKeywords(header);
  const rank = HEADER_RULES.findIndex(([, pattern]) => pattern.test(keywords));
  const meaning = HEADER_RULES[rank]?.[0];
  return meaning ? { meaning, rank } : null;
}
