

export interface TenderRow {
id: string;
buyer_company_id: string;
status: 'draft' | 'open' | 'closed' | 'awarded' | 'cancelled';
deadline: number;
}

export interface TenderTables {
tenders: TenderRow;
}
