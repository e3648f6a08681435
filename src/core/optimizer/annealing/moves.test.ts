import { buildSizedPart } from "@test/optimizer/builders";
import {
  buildContext,
  formatNodes,
  parseSheet,
} from "@test/optimizer/searchBuilders";
import type { SearchContext } from "../search/context";
import { findInsertion, insertPiece } from "./insertion";
import { mergeOffcuts } from "./merging";
import { createDraft } from "./move";
import { removeNode } from "./removal";
import { tightenStrips } from "./tightening";
import { rearrangeSheets } from "./valueAnnealing";

describe("removeNode", () => {
  const context = buildContext([[100, 100]]);

  it.each([
    ["frees a piece", "300(500:0 400:1) 200:2", 2, "200:2 300(400:1)", [0]],
    [
      "frees every piece of a strip",
      "300(500:0 400:1) 200(900:2)",
      1,
      "200(900:2)",
      [0, 1],
    ],
    [
      "deletes a strip with its last piece",
      "300(500(250:0)) 200:2",
      2,
      "200:2",
      [0],
    ],
  ])("%s", (_, text, nodeIndex, expectedText, expectedPieces) => {
    const { nodes } = parseSheet(context, text);
    const loosePieces: number[] = [];

    removeNode(nodes, nodeIndex, loosePieces);

    expect([formatNodes(context, nodes), loosePieces]).toEqual([
      expectedText,
      expectedPieces,
    ]);
  });

  it("restores the empty sheet for index 0", () => {
    const { nodes } = parseSheet(context, "300(500:0) 200:1");

    removeNode(nodes, 0, []);

    expect(nodes).toEqual(parseSheet(context, "").nodes);
  });

  it("turns a strip with one piece left into a leaf", () => {
    const { nodes } = parseSheet(context, "300(500:0 400:1)");

    removeNode(nodes, 2, []);

    expect(nodes.slice(1)).toMatchObject([{ depth: 1, partIndex: 1 }]);
  });
});

describe("tightenStrips", () => {
  it.each([
    [
      "narrows a strip to its widest piece",
      "500(500(450:0) 500(400:1))",
      "450(500:0 500(400:1))",
    ],
    [
      "narrows nested strips",
      "900(950(400(900:0) 400(900:0)))",
      "800(900(400:0 400:0))",
    ],
    [
      "leaves a tight strip alone",
      "500(500:0 450(400:1))",
      "500(500:0 450(400:1))",
    ],
  ])("%s", (_, text, expectedText) => {
    const context = buildContext([[100, 100]]);
    const { nodes } = parseSheet(context, text);

    tightenStrips(nodes);

    expect(formatNodes(context, nodes)).toBe(expectedText);
  });
});

describe("mergeOffcuts", () => {
  it.each([
    [
      "trims strips of equal length with one cut",
      "300(900:0) 100(850:1) 200(500:2 400:3)",
      "500(900(300:0 200(500:2 400:3))) 100(850:1)",
    ],
    [
      "leaves strips of different lengths alone",
      "300(900:0) 100(850:1)",
      "300(900:0) 100(850:1)",
    ],
    [
      "adds no fifth stage",
      "300(900:0) 200(900(100:1 100:1))",
      "300(900:0) 200(900(100:1 100:1))",
    ],
  ])("%s", (_, text, expectedText) => {
    const context = buildContext([[100, 100]]);
    const { nodes } = parseSheet(context, text);

    mergeOffcuts(nodes, 1);

    expect(formatNodes(context, nodes)).toBe(expectedText);
  });
});

describe("insertion", () => {
  /** Inserts part 0 without random skips; null when it fits nowhere. */
  function insertFirstPart(baseContext: SearchContext, text: string) {
    const context = { ...baseContext, random: () => 0.5 };
    const draft = createDraft([parseSheet(context, text)], 0);
    const insertion = findInsertion(context, [draft], 0, 0);
    if (!insertion) return null;
    insertPiece(context, insertion, 0);
    return formatNodes(context, draft.nodes);
  }

  it.each([
    ["takes the tightest offcut", "400(700:1)", "400(700:1 300:0)"],
    [
      "rips an offcut when that leaves a larger one",
      "100:1",
      "100:1 900(300(400:0))",
    ],
    [
      "turns the first stage of an empty sheet instead of ripping",
      "",
      "300(400:0)",
    ],
    ["does not rotate a locked part", "700:1", null],
    ["adds no fifth stage", "1000(1000(1000(1000(500:1))))", null],
  ])("%s", (_, text, expectedText) => {
    expect(insertFirstPart(buildContext([[400, 300]]), text)).toBe(
      expectedText,
    );
  });

  it("rotates a free part", () => {
    const context = buildContext([], { parts: [buildSizedPart(400, 300)] });

    expect(insertFirstPart(context, "700:1")).toBe("700:1 300(400:0)");
  });

  it("keeps the first stage that the cut mode fixes", () => {
    expect(
      insertFirstPart(buildContext([[400, 300]], { cutMode: "cross" }), ""),
    ).toBe("400(300:0)");
  });
});

describe("rearrangeSheets", () => {
  it("never changes the sheets that it starts from", () => {
    const context = buildContext([[400, 300, 4]]);
    const sheets = [parseSheet(context, "400(300:0 300:0) 400(300:0 300:0)")];
    const snapshot = JSON.stringify(sheets);

    for (let count = 0; count < 50; count++)
      rearrangeSheets(context, sheets, [1]);

    expect(JSON.stringify(sheets)).toBe(snapshot);
  });
});
