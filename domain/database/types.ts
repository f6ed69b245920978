/** Fields that every stored document has. `id` repeats the document id. */
export interface CompanyDocument {
  id: string;
  company_id: string;
}
