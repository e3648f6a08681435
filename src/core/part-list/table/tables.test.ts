import { parsePartList } from "../parsePartList";

const SIDES = { widthMm: 560, heightMm: 720, quantity: 2, name: "Side" };

function parseLines(...lines: string[]) {
  return parsePartList(lines.join("\n"), "mm");
}

describe("cells without a header", () => {
  it.each([
    "560\t720\t2\tSide",
    "\tSide\t560\t720\t2\t\t",
    "560,0;720;2;Side",
    "560;720;2 pcs;Side",
    "560,720,2,Side",
    '"Side", "560", "720", "2"',
    "560,0, 720, 2, Side",
    "| Side | 56 cm | 72 cm | 2 |",
  ])("reads %j", (text) => {
    expect(parseLines(text).parts).toMatchObject([SIDES]);
  });

  it.each([
    ["1\tSide\t560\t720\t2", "4 numbers. Add a header row"],
    ["560,5,720,2", "4 numbers"],
    ["2\t560\t720", "Is the size 2×560 or 560×720?"],
    ["Side\t\t720\t2", "Width: Enter a number"],
    ["#REF!\t720\t2", "Width “#REF!”"],
    ["about 560\t720\t2\tSide", "Width “about 560”"],
    ["560\t\t2\tSide", "No size found"],
    ["56O\t720\t2\tSide", "56O"],
    ["560;720;two;Side", "Quantity “two”"],
  ])("rejects %j with %j", (text, message) => {
    expect(parseLines(text).errors).toMatchObject([
      { message: expect.stringContaining(message) },
    ]);
  });
});

describe("headers", () => {
  it.each([
    ["NAME\tQty\tHeight\tWidth", "Side\t2\t720\t560"],
    ["Bezeichnung;Länge;Breite;Stück", "Side;720;560;2"],
    ["Désignation;Longueur;Largeur;Qté", "Side;720;560;2"],
    ["Nombre;Largo;Ancho;Cantidad", "Side;720;560;2"],
    ["Nome;Lunghezza;Larghezza;Quantità", "Side;720;560;2"],
    ["Nome;Comprimento;Largura;Qtd.", "Side;720;560;2"],
    ["Naam;Lengte;Breedte;Aantal", "Side;720;560;2"],
    ["Nazwa;Długość;Szerokość;Ilość", "Side;720;560;2"],
    ["№;Наименование;Длина, мм;Ширина, мм;Кол-во, шт.", "1;Side;720;560;2"],
    ["Part,L,W,Q", "Side,720,560,2.0"],
    ["Name,Length [cm],Width,Count", "Side,72,56,2"],
    ["name,height_cm,widthCm,qty", "Side,720 mm,56,2"],
    ["Name,Length,Width,Unit,Qty", "Side,72,56,cm,2"],
    ["Name,Length,Width,Unit,Qty", "Side,72,56,Cm.,2"],
    ["Name;Length (cm, finished);Width ( cm ) *;Qty", "Side;72;56;2"],
    ["Name;Length (dm);Width (dm);Qty", "Side;7,2;5,6;2"],
    ["Name;Length (centimetre);Width-cm;Qty", "Side;72;56;2"],
    ["Name;Length (in total);Width;Qty", "Side;720;560;2"],
    ["Name;Length cm (finished);Width cm (finished);Qty", "Side;72;56;2"],
    ["Name,Cut length,Cut width,Qty", "Side,720,560,2"],
    [
      "Name,Length (raw),Finished length,Finished width,Qty",
      "Side,716,720,560,2",
    ],
    ['Name\t"Length\n(cm)"\t"Width\n(cm)"\tQty', "Side\t72\t56\t2"],
    ["Name;Length;Width;Qty\n;cm;cm;pcs", "Side;72;56;2"],
    ["```csv\nName,L,W,Qty", "Side,720,560,2\n```"],
    ["Name;Size;Qty", "Side;560x720x18;2"],
    ["Name;Size (L x W);Qty", "Side;720 x 560;2"],
    ["Name;Size (Height x Width);Qty", "Side;720x560;2"],
    ["Name;Размер в мм (ШхВ);Qty", "Side;560x720;2"],
    ["Name;Maße (Länge × Breite);Qty", "Side;720x560;2"],
    [
      "| Name | Length | Width | Qty |\n|---|---|---|---|",
      "| Side | 720 | 560 | 2 |",
    ],
    ["Qty Length Width Name", "2 720 560 Side"],
    ["Part name   Length (mm)   Width (mm)   Qty", "Side   720   560   2"],
  ])("maps the columns of %j", (header, row) => {
    expect(parseLines(header, row)).toMatchObject({
      parts: [SIDES],
      errors: [],
    });
  });

  it("names the columns that are not used", () => {
    expect(parseLines("Width;Height;How many;Price").headers).toMatchObject([
      {
        lineNumber: 1,
        message: "No quantity column. Not used: How many, Price",
      },
    ]);
  });

  it("reads a header of more than 100 columns", () => {
    const { parts } = parseLines(
      `Name;Length;Width;Qty${";Note".repeat(150)}`,
      "Side;720;560;2",
    );

    expect(parts).toMatchObject([SIDES]);
  });

  it("applies each header to the rows below it", () => {
    const { parts } = parseLines(
      "Width;Height;Qty;Name",
      "560;720;2;Side",
      "Label,Length,Width,Qty",
      "Side,720,560,2",
    );

    expect(parts).toMatchObject([SIDES, SIDES]);
  });

  it("reads a typed line below a table", () => {
    expect(parseLines("Length;Width", "560x720x2 Side").parts).toMatchObject([
      SIDES,
    ]);
  });

  it.each([
    "Please check the width and height again",
    "Размеры, мм",
    "Check the doors, width, height and all",
  ])("does not take %j for a header", (sentence) => {
    expect(parseLines("560x720x2 Side", sentence).parts).toMatchObject([SIDES]);
  });

  it("counts the lines inside a quoted cell", () => {
    expect(
      parseLines("Name,Width,Height", '"Left', 'side",560,720', "Top,0,1"),
    ).toMatchObject({
      parts: [{ name: "Left side", lineNumber: 2 }],
      errors: [{ lineNumber: 4 }],
    });
  });

  it("skips a total", () => {
    expect(
      parseLines("Name;Width;Height;Qty", "Total;2020;4164;14").skippedLines,
    ).toEqual([{ lineNumber: 2, message: "Total" }]);
  });

  it.each([
    ["Width,Height,Qty", "560,5,720,2", "4 cells, but the header has 3"],
    ["Width,Height", '"1,200",720', "1,200 is ambiguous"],
    ["Width;Height", "560;", "Height: Enter a number"],
    ["Width;Height;Grain", "560;720;maybe", "Grain “maybe”"],
    ["Width;Height;Shape", "560;720;Oval", "Shape “Oval”"],
    ["Width;Height;Grooves", "560;720;back", "Groove “back”"],
  ])("below %j, rejects %j with %j", (header, row, message) => {
    expect(parseLines(header, row).errors).toEqual([
      { lineNumber: 2, message: expect.stringContaining(message) },
    ]);
  });
});

describe("exports of other programs", () => {
  it("reads CutList Optimizer", () => {
    const list = parseLines(
      "Length,Width,Qty,Material,Label,Enabled,Grain direction,Top band,Left band,Bottom band,Right band",
      "720.0,560.0,2,Oak,Side,true,v,Front,End,,",
      "500,300,1,Oak,Spare,false,,,,,",
    );

    expect(list).toMatchObject({
      parts: [
        {
          ...SIDES,
          materialName: "Oak",
          grain: "height",
          bandNames: { left: "Front", bottom: "End" },
        },
      ],
      errors: [],
    });
  });

  it("reads OpenCutList", () => {
    const list = parseLines(
      "No.;Designation;Quantity;Length - raw;Width - raw;Thickness - raw;Length;Width;Thickness;Material type;Material name;Edge Length 1;Edge Length 2;Edge Width 1;Edge Width 2",
      "A;Side;2;719 mm;558 mm;18 mm;~ 720 mm;560,0 mm;18 mm;Sheet Good;MDF;Front;;End;",
      "B;Hinge;4;60 mm;35 mm;12 mm;60 mm;35 mm;12 mm;Hardware;Steel;;;;",
      "C;Side;2;720 mm;22 mm;2 mm;720 mm;22 mm;2 mm;Edge Banding;Front;;;;",
    );

    expect(list).toMatchObject({
      parts: [
        {
          ...SIDES,
          thicknessMm: 18,
          materialName: "MDF",
          bandNames: { left: "Front", top: "End" },
        },
      ],
      errors: [],
    });
  });

  it("reads MaxCut", () => {
    const list = parseLines(
      "Sep=,",
      '"Type","Name","Length","Width","Quantity","Notes","Can Rotate (0 = No / 1 = Yes / 2 = Same As Material)","Material","Edging Length 1"',
      '"Input Panel","Side","720 mm","560 mm","2","","NoRotation","Oak","PVC"',
      '"Input Panel","Side","720 mm","560 mm","2","","2","Oak",""',
    );

    expect(list).toMatchObject({
      parts: [
        { ...SIDES, grain: "height", bandNames: { left: "PVC" } },
        { ...SIDES, grain: undefined },
      ],
      errors: [],
    });
  });

  it("reads CutList Plus", () => {
    const { parts } = parseLines(
      "Part #,Sub-Assembly,Description,Copies,Thickness(T),Width(W),Length(L),Material Type,Material Name,Can Rotate,",
      '7,Base,Shelf,3,1/2",10 1/2",30",Sheet Good,Maple ply,Yes,',
    );

    expect(parts).toMatchObject([
      {
        name: "Shelf",
        quantity: 3,
        thicknessMm: 12.7,
        widthMm: 266.7,
        heightMm: 762,
        materialName: "Maple ply",
        grain: "free",
      },
    ]);
  });

  it("reads Fusion ExportCutlist", () => {
    const { parts } = parseLines(
      "count,material,length (in),width (in),height (in),names",
      '2,Pine,30.000,10.125,0.750,"Left,Right"',
    );

    expect(parts).toMatchObject([
      {
        name: "Left,Right",
        quantity: 2,
        widthMm: 257.175,
        heightMm: 762,
        thicknessMm: 19.05,
        materialName: "Pine",
      },
    ]);
  });
});
