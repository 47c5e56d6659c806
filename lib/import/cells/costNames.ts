import type { ExpenseCategory } from "@/lib/service/expenseCategories";
import type { BuiltInServiceType } from "@/lib/service/serviceTypes";

import { type KeywordRules, matchKeywords, toKeywords } from "./keywords";

type RecordKind = "service" | "expense" | "template" | "income" | "purchase" | "memo";

const RECORD_KIND_RULES: KeywordRules<RecordKind> = [
  ["template", /^template$/],
  [
    "income",
    /^(income|sold|sale|refund|einnahmen?|erstattung|verkauf|ingresos?|receitas?|доходы?)$/,
  ],
  [
    "purchase",
    /^((car|vehicle|bike) )?(purchased?( price)?|bought)$|^(kauf|kaufpreis|anschaffung|achat|acquisto|compra|aankoop|zakup|покупка)( (d\w+ )?(auto|ve[hi]\w+|carro|coche|авто.*))?$/,
  ],
  ["memo", /^notes?$/],
  [
    "service",
    /^(servi[cz]|maintenance|work|wartung|manuten|mantenimiento|entretien|serwis|onderhoud|сервис)/,
  ],
  ["expense", /^(expense|ausgabe|gasto|despesa|depense|spes[ae]|wydat|uitgave|расход)/],
];

/** Specific names precede general ones: "oil filter" and "gear oil" are not oil changes. */
const SERVICE_RULES: KeywordRules<BuiltInServiceType> = [
  ["cabinFilter", /cabin|poll?en|innenraum|habitac|abitacolo|салон.*фильтр|фильтр салон/],
  [
    "oilFilter",
    /oil ?filter|\bol(ie)?filter|filtr.* (oleo|aceite|olio|huile|oleju)|маслян.* фильтр/,
  ],
  [
    "airFilter",
    /air ?filter|lu(ft|cht)filter|filtr.* (ar|aire?|aria|powietrza)\b|воздушн.* фильтр/,
  ],
  [
    "fuelFilter",
    /(fuel|diesel|kraftstoff|benzin) ?filter|filtr.* (combust|carbur|paliwa)|топливн.* фильтр/,
  ],
  ["brakeFluid", /brake ?(fluid|oil)|bremsfluss|(liquid|fluid|ol[ei]o).* fre|тормозн.* жидк/],
  ["transmission", /transmis|gear ?(box|oil)|differential|getriebe|кпп|трансмис/],
  [
    "oilChange",
    /(engine|motor) ?oil|oil (and filter |filter )?(change|service)|chang\w* (\w+ )?oil|olwechsel|motorol|vidange|olie ververs|(troca|cambio|wymiana) (\w+ )?(oleo|aceite|olio|oleju)|^(oil|ol|oleo|aceite|olio|olej|масло)$|замена масла/,
  ],
  ["tireRotation", /rotat|rodizio|rotacion/],
  ["wheelAlignment", /align|alinhamento|alineacion|achsvermess|convergenza|развал/],
  ["tires", /\bt[iy]res?\b(?! pressure)|reifen|pneu|neumatic|gomme|opon|шин[ыа]/],
  ["brakeCheck", /brake|brems|\bfrei[no]|\bfren[oi]|hamulc|тормоз/],
  ["batteryInspection", /bat+er[iy]|akumulator|аккумулятор/],
  ["coolant", /coolant|antifreeze|cooling|kuhl(mittel|fluss)|refrigerante|arrefecimento|антифриз/],
  ["sparkPlugs", /spark|zundkerze|bougie|bujia|\bvelas?\b|candele|свеч/],
  ["belt", /\bbelts?\b|riemen|courroie|correi?a|cinghia|ремень/],
  ["chain", /chain|\bkette|cadena|corrente|catena|цепь/],
  ["wipers", /wiper|wischer|essuie|limpiapara|palheta|tergicrist|дворник/],
  [
    "inspection",
    /inspec[tc]|\b(mot|tuv|hu|apk|itv)\b|hauptuntersuchung|controle technique|revisione|техосмотр/,
  ],
  ["repair", /repair|repara|riparazion|naprawa|ремонт/],
  [
    "generalService",
    /^((general|full|annual|regular) )?(servi[cz]\w*|maintenance)$|wartung|inspektion|kundendienst|entretien|manuten|mantenimiento|tagliando|revisao|^то$/,
  ],
];

const EXPENSE_RULES: KeywordRules<ExpenseCategory> = [
  [
    "insurance",
    /insurance|versicherung|assurance|seguro|assicura|verzekering|ubezpiecz|страхов|осаго/,
  ],
  [
    "fine",
    /\bfines?\b|penalty|speeding|bußgeld|bussgeld|strafzettel|amende|\bmult[ae]|boete|mandat|штраф/,
  ],
  [
    "tax",
    /\btax(es|e)?\b|registration|licen[cs]|steuer\b|impuesto|imposto|ipva|bollo|belasting|podatek|налог/,
  ],
  ["toll", /\btolls?\b|fastag|\bmaut|vignette|peage|peaje|pedag|платн.* дорог/],
  ["parking", /parking(?! brake)|parke[nr]|parkgeb|estaciona|aparca|parcheggi|парковк/],
  ["wash", /wash(ing)?\b|wasche\b|pflege|lavage|lavado|lavaggio|lava rapido|myjnia|моика/],
];

const LABOR_PATTERN = /labou?r|man hours|arbeit|ma[no]+ de obra|manodopera|main d|robocizna|работ/;

export const findRecordKind = (text: string) => matchKeywords(RECORD_KIND_RULES, text);
export const findServiceType = (text: string) => matchKeywords(SERVICE_RULES, text);
export const findExpenseCategory = (text: string) => matchKeywords(EXPENSE_RULES, text);
export const isLabor = (text: string) => LABOR_PATTERN.test(toKeywords(text));
