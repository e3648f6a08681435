import { openTestDatabase } from "@test/database";
import {
  insertProjectOnStock,
  insertStockItem,
  STRIP_WIDTH_MM,
} from "@test/inventory/stock";
import { saveRemnants } from "./remnantWrites";
import { listSavedRemnants } from "./savedRemnants";

describe("saveRemnants", () => {
  it.each([
    { grainAlongWidth: true, alongGrainMm: 2800, acrossGrainMm: 2070 },
    { grainAlongWidth: false, alongGrainMm: 2070, acrossGrainMm: 2800 },
  ])(
    "keeps the grain of a sheet that runs along its $alongGrainMm mm side",
    async ({ grainAlongWidth, alongGrainMm, acrossGrainMm }) => {
      const database = await openTestDatabase();
      const itemId = insertStockItem(database, { grainAlongWidth });
      const projectId = insertProjectOnStock(database, itemId);

      saveRemnants(database, projectId);

      expect(listSavedRemnants(database, projectId)).toMatchObject([
        {
          widthMm: alongGrainMm - STRIP_WIDTH_MM,
          heightMm: acrossGrainMm,
          grainAlongWidth: true,
        },
      ]);
    },
  );
});
