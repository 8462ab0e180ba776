import c01 from "@/assets/lessons/c01.svg";
import c02 from "@/assets/lessons/c02.svg";
import c03 from "@/assets/lessons/c03.svg";
import c04 from "@/assets/lessons/c04.svg";
import c05 from "@/assets/lessons/c05.svg";
import c06 from "@/assets/lessons/c06.svg";
import c07 from "@/assets/lessons/c07.svg";
import c08 from "@/assets/lessons/c08.svg";
import c09 from "@/assets/lessons/c09.svg";
import c10 from "@/assets/lessons/c10.svg";
import c11 from "@/assets/lessons/c11.svg";
import c12 from "@/assets/lessons/c12.svg";
import c13 from "@/assets/lessons/c13.svg";
import c14 from "@/assets/lessons/c14.svg";
import c15 from "@/assets/lessons/c15.svg";
import c16 from "@/assets/lessons/c16.svg";
import c17 from "@/assets/lessons/c17.svg";
import c18 from "@/assets/lessons/c18.svg";
import c19 from "@/assets/lessons/c19.svg";
import c20 from "@/assets/lessons/c20.svg";
import c21 from "@/assets/lessons/c21.svg";
import c22 from "@/assets/lessons/c22.svg";
import c23 from "@/assets/lessons/c23.svg";
import c24 from "@/assets/lessons/c24.svg";
import c25 from "@/assets/lessons/c25.svg";
import c26 from "@/assets/lessons/c26.svg";
import c27 from "@/assets/lessons/c27.svg";
import c28 from "@/assets/lessons/c28.svg";
import c29 from "@/assets/lessons/c29.svg";
import c30 from "@/assets/lessons/c30.svg";
import c31 from "@/assets/lessons/c31.svg";
import c32 from "@/assets/lessons/c32.svg";

/** Image asset ids by lesson id. Only conversation lessons have an entry. */
export const LESSON_IMAGES: Record<string, number | undefined> = {
  c01,
  c02,
  c03,
  c04,
  c05,
  c06,
  c07,
  c08,
  c09,
  c10,
  c11,
  c12,
  c13,
  c14,
  c15,
  c16,
  c17,
  c18,
  c19,
  c20,
  c21,
  c22,
  c23,
  c24,
  c25,
  c26,
  c27,
  c28,
  c29,
  c30,
  c31,
  c32,
};
