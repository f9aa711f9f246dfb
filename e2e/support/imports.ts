import type { Page } from "@playwright/test";

const REGIONS = ["Marmara", "Ege", "İç Anadolu", "Akdeniz", "Karadeniz", "Doğu Anadolu"];

/** A dealer list as Turkish Excel saves it. The user of dealer 1 is bayi1@`emailDomain`. */
export function buildDealerCsv(dealerCount: number, emailDomain: string): string {
  const rows = Array.from({ length: dealerCount }, (_, index) => {
    const dealer = `Şahin Otomotiv ${index + 1};${REGIONS[index % REGIONS.length]};40,99;29,03`;
    return `${dealer};5.000,00 ₺;Hayır;Deniz Kaya;bayi${index + 1}@${emailDomain}`;
  });
  const header = "BAYİ;Bölge;Enlem;Boylam;Aylık limit;Onay gerekli;Ad soyad;E-posta";
  return ["\uFEFF2027 bayi listesi;;;;;;;", ";;;;;;;", header, ...rows].join("\r\n");
}

export async function chooseCsv(
  page: Page,
  label: string,
  content: string | Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: label }).click();
  const file = { name: "Bayi listesi.csv", mimeType: "text/csv", buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
