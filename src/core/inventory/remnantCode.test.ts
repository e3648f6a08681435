import { createCodeGenerator } from "./remnantCode";

describe("createCodeGenerator", () => {
  it("alternates two letters and two digits", () => {
    expect(createCodeGenerator([])()).toMatch(/^([A-Y][2-9]){2}$/);
  });

  it("lengthens a code rather than repeat one", () => {
    const createCode = createCodeGenerator(["A2A2"], () => 0);

    expect([createCode(), createCode()]).toEqual(["A2A2A", "A2A2A2"]);
  });
});
