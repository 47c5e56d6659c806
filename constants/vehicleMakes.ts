import buick from "@cardog-icons/core/optimized/Buick Icon Dark.svg";
import byd from "@cardog-icons/core/optimized/BYD Icon Dark.svg";
import dodge from "@cardog-icons/core/optimized/Dodge Icon Dark.svg";
import genesis from "@cardog-icons/core/optimized/Genesis Icon Dark.svg";
import gmc from "@cardog-icons/core/optimized/GMC Icon Dark.svg";
import jaguar from "@cardog-icons/core/optimized/Jaguar Icon Dark.svg";
import lexus from "@cardog-icons/core/optimized/Lexus Icon Dark.svg";
import lincoln from "@cardog-icons/core/optimized/Lincoln Icon Dark.svg";
import lucid from "@cardog-icons/core/optimized/Lucid Icon Dark.svg";
import mercedesBenz from "@cardog-icons/core/optimized/MB Icon Dark.svg";
import rivian from "@cardog-icons/core/optimized/Rivian Icon Dark.svg";
import vinfast from "@cardog-icons/core/optimized/Vinfast Icon Dark.svg";
import acura from "simple-icons/icons/acura.svg";
import astonMartin from "simple-icons/icons/astonmartin.svg";
import audi from "simple-icons/icons/audi.svg";
import bentley from "simple-icons/icons/bentley.svg";
import bmw from "simple-icons/icons/bmw.svg";
import cadillac from "simple-icons/icons/cadillac.svg";
import chevrolet from "simple-icons/icons/chevrolet.svg";
import chrysler from "simple-icons/icons/chrysler.svg";
import citroen from "simple-icons/icons/citroen.svg";
import dacia from "simple-icons/icons/dacia.svg";
import daf from "simple-icons/icons/daf.svg";
import ds from "simple-icons/icons/dsautomobiles.svg";
import ducati from "simple-icons/icons/ducati.svg";
import ferrari from "simple-icons/icons/ferrari.svg";
import fiat from "simple-icons/icons/fiat.svg";
import ford from "simple-icons/icons/ford.svg";
import honda from "simple-icons/icons/honda.svg";
import husqvarna from "simple-icons/icons/husqvarna.svg";
import hyundai from "simple-icons/icons/hyundai.svg";
import infiniti from "simple-icons/icons/infiniti.svg";
import iveco from "simple-icons/icons/iveco.svg";
import jeep from "simple-icons/icons/jeep.svg";
import kia from "simple-icons/icons/kia.svg";
import ktm from "simple-icons/icons/ktm.svg";
import lada from "simple-icons/icons/lada.svg";
import lamborghini from "simple-icons/icons/lamborghini.svg";
import mahindra from "simple-icons/icons/mahindra.svg";
import man from "simple-icons/icons/man.svg";
import maserati from "simple-icons/icons/maserati.svg";
import mazda from "simple-icons/icons/mazda.svg";
import mclaren from "simple-icons/icons/mclaren.svg";
import mg from "simple-icons/icons/mg.svg";
import mini from "simple-icons/icons/mini.svg";
import mitsubishi from "simple-icons/icons/mitsubishi.svg";
import nissan from "simple-icons/icons/nissan.svg";
import opel from "simple-icons/icons/opel.svg";
import peugeot from "simple-icons/icons/peugeot.svg";
import piaggio from "simple-icons/icons/piaggiogroup.svg";
import polestar from "simple-icons/icons/polestar.svg";
import porsche from "simple-icons/icons/porsche.svg";
import ram from "simple-icons/icons/ram.svg";
import renault from "simple-icons/icons/renault.svg";
import rollsRoyce from "simple-icons/icons/rollsroyce.svg";
import scania from "simple-icons/icons/scania.svg";
import seat from "simple-icons/icons/seat.svg";
import skoda from "simple-icons/icons/skoda.svg";
import smart from "simple-icons/icons/smart.svg";
import subaru from "simple-icons/icons/subaru.svg";
import suzuki from "simple-icons/icons/suzuki.svg";
import tata from "simple-icons/icons/tata.svg";
import tesla from "simple-icons/icons/tesla.svg";
import toyota from "simple-icons/icons/toyota.svg";
import vauxhall from "simple-icons/icons/vauxhall.svg";
import vespa from "simple-icons/icons/vespa.svg";
import volkswagen from "simple-icons/icons/volkswagen.svg";
import volvo from "simple-icons/icons/volvo.svg";
import yamaha from "simple-icons/icons/yamahamotorcorporation.svg";

const LOGO_FILES = {
  Acura: acura,
  "Aston Martin": astonMartin,
  Audi: audi,
  Bentley: bentley,
  BMW: bmw,
  Buick: buick,
  BYD: byd,
  Cadillac: cadillac,
  Chevrolet: chevrolet,
  Chrysler: chrysler,
  Citroën: citroen,
  Dacia: dacia,
  DAF: daf,
  Dodge: dodge,
  DS: ds,
  Ducati: ducati,
  Ferrari: ferrari,
  Fiat: fiat,
  Ford: ford,
  Genesis: genesis,
  GMC: gmc,
  Honda: honda,
  Husqvarna: husqvarna,
  Hyundai: hyundai,
  Infiniti: infiniti,
  Iveco: iveco,
  Jaguar: jaguar,
  Jeep: jeep,
  Kia: kia,
  KTM: ktm,
  Lada: lada,
  Lamborghini: lamborghini,
  Lexus: lexus,
  Lincoln: lincoln,
  Lucid: lucid,
  Mahindra: mahindra,
  MAN: man,
  Maserati: maserati,
  Mazda: mazda,
  McLaren: mclaren,
  "Mercedes-Benz": mercedesBenz,
  MG: mg,
  Mini: mini,
  Mitsubishi: mitsubishi,
  Nissan: nissan,
  Opel: opel,
  Peugeot: peugeot,
  Piaggio: piaggio,
  Polestar: polestar,
  Porsche: porsche,
  Ram: ram,
  Renault: renault,
  Rivian: rivian,
  "Rolls-Royce": rollsRoyce,
  Scania: scania,
  SEAT: seat,
  Škoda: skoda,
  Smart: smart,
  Subaru: subaru,
  Suzuki: suzuki,
  Tata: tata,
  Tesla: tesla,
  Toyota: toyota,
  Vauxhall: vauxhall,
  Vespa: vespa,
  VinFast: vinfast,
  Volkswagen: volkswagen,
  Volvo: volvo,
  Yamaha: yamaha,
  "Maruti Suzuki": suzuki,
};

/** Makes without an openly licensed single-colour logo, which are shown as monograms. */
const MONOGRAM_MAKES = [
  "Alfa Romeo",
  "Aprilia",
  "Ashok Leyland",
  "Ather",
  "Bajaj",
  "Benelli",
  "CFMoto",
  "Chery",
  "Cupra",
  "Daihatsu",
  "Geely",
  "Harley-Davidson",
  "Hero",
  "Isuzu",
  "Kawasaki",
  "Kymco",
  "Land Rover",
  "Moto Guzzi",
  "Ola",
  "Perodua",
  "Proton",
  "Royal Enfield",
  "Saab",
  "SYM",
  "Triumph",
  "TVS",
];

/** Removes the title and fills of `markup`, so that the logo takes the colour of its view. */
function removeColors(markup: string): string {
  // A black path on a white one is a cut-out: joined into one even-odd path, it stays transparent.
  const cutOutJoint = /" fill="white"\/>\s*<path[^>]* d="(?=[^"]*" fill="black")/;
  return markup.replace(cutOutJoint, "").replace(/<title>.*<\/title>| (fill|role)="[^"]*"/g, "");
}

/** SVG markup by make. */
export const MAKE_LOGOS = new Map(
  Object.entries(LOGO_FILES).map(([make, markup]) => [make, removeColors(markup)]),
);

export const VEHICLE_MAKES = [...MAKE_LOGOS.keys(), ...MONOGRAM_MAKES].sort(
  new Intl.Collator("en").compare,
);
