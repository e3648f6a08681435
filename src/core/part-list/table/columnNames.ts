import { indexKeywords } from "../keywords";

const BAND_WORDS =
  "band, edge, edging, banding, edge band, edge banding, kante, chant, canto, bordo, obrzeże, кромка";

/** Combines each band word with each of `sides`, in both orders. */
function listBandNames(sides: string): string {
  return BAND_WORDS.split(",")
    .flatMap((band) =>
      sides.split(",").flatMap((side) => [band + side, side + band]),
    )
    .join(",");
}

/** If a header has two names of one column, the earlier one here is used. */
const NAMES_BY_COLUMN = {
  name: `name, names, part name, label, designation, description, part, panel, item, component, title,
    bezeichnung, bauteil, teil, nom, libellé, nombre, descripción, pieza, nome, descrizione, descrição,
    naam, omschrijving, nazwa, název, namn, navn, наименование, название, деталь, имя, назва`,
  length: `length, len, länge, laenge, longueur, largo, longitud, lunghezza, comprimento, lengte,
    długość, dlugosc, délka, längd, længde, lengde, pituus, длина, довжина, l, д`,
  width: `width, breite, largeur, ancho, anchura, larghezza, largura, breedte, szerokość, šířka,
    bredd, bredde, leveys, ширина, w, b, ш`,
  height: `height, höhe, hoehe, hauteur, alto, altura, altezza, hoogte, wysokość, výška, höjd, højde,
    høyde, korkeus, высота, висота, h, в`,
  depth: "depth, tiefe, profondeur, profundidad, profondità, глубина",
  thickness: `thickness, thick, thk, dicke, stärke, staerke, épaisseur, espesor, grosor, spessore,
    espessura, dikte, grubość, tloušťka, tjocklek, tykkelse, paksuus, толщина, товщина, t`,
  size: "size, dimensions, dimension, maße, abmessungen, medidas, misure, wymiary, размер, размеры",
  quantity: `quantity, qty, qnty, count, copies, pcs, no off, no of pieces, number of pieces, anzahl,
    menge, stück, stückzahl, stk, anz, quantité, qté, cantidad, cant, unidades, uds, quantità, qtà,
    pezzi, quantidade, qtd, qtde, aantal, ilość, sztuk, szt, počet, ks, antal, antall, kpl, количество,
    кол-во, кол, к-во, штук, шт, кількість, pieces, amount, q`,
  unit: "unit, units, einheit, unité, unidad, ед изм",
  shape: "shape, форма",
  material: `material name, material, werkstoff, nom de la matière, matériau, matière, materiale,
    materiaal, materiał, материал, матеріал`,
  type: "material type, type",
  enabled: "enabled",
  canRotate: `can rotate, allow rotation, allow rotate, rotate, rotation, rotatable, drehbar, drehen,
    girar, rotación, ruota, rotazione, obrót, вращение, поворот, вращать`,
  grain: `grain lock, grain locked, lock grain, grain direction, grain, locked, lock, maserung, fil,
    sens du fil, veta, venatura, słoje, usłojenie, текстура`,
  grooves: "grooves",
  bandTop: listBandNames("top, oben, haut, arriba, верх, сверху"),
  bandRight: listBandNames(
    "right, rechts, droit, droite, derecho, право, справа",
  ),
  bandBottom: listBandNames("bottom, unten, bas, abajo, низ, снизу"),
  bandLeft: listBandNames("left, links, gauche, izquierdo, лево, слева"),
  bandLength1: `${listBandNames("length 1, l1, länge 1, longueur 1, largo 1, длина 1, д1")}, l1, д1`,
  bandLength2: `${listBandNames("length 2, l2, länge 2, longueur 2, largo 2, длина 2, д2")}, l2, д2`,
  bandWidth1: `${listBandNames("width 1, w1, breite 1, b1, largeur 1, ancho 1, ширина 1, ш1")}, w1, b1, ш1`,
  bandWidth2: `${listBandNames("width 2, w2, breite 2, b2, largeur 2, ancho 2, ширина 2, ш2")}, w2, b2, ш2`,
  bandPerimeter: listBandNames("perimeter"),
};

export type Column = keyof typeof NAMES_BY_COLUMN;

export const COLUMN_BY_KEYWORD = indexKeywords(NAMES_BY_COLUMN);
