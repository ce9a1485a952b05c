import type { Topic } from './topic';

/** Papers, proof of identity, money and cards. */
export const DOCUMENTS: Topic = [
  {
    kinds: 'documents',
    entries: `
    ID, identification, identity documents, photo ID; for: prove identity
    passport; kinds: ID, travel documents; for: going abroad, travel abroad, flight, overseas
    driver's license, driving licence, driver's licence, driving license, license?, licence?, DL; kinds: ID
    ID card, identity card, Aadhaar card, PAN card, student ID; kinds: ID
    work badge, ID badge, work pass, security pass, key card, access card, swipe card; kinds: ID
    Social Security card, National Insurance card, SSN card, SIN card, SS card, Social Security, National Insurance,
      NI number, tax file number, TFN; kinds: ID
    residence permit, green card, residence card, BRP, PR card; kinds: ID, travel documents; for: immigration
    visa, entry permit, work permit; kinds: travel documents; for: immigration
    health insurance card, insurance card, Medicare card, health card, EHIC, GHIC, private health card
    travel documents, travel papers; kinds: travel gear
    boarding pass, plane tickets, airline tickets, boarding card; kinds: travel documents
    tickets
    transit card, travel card, bus pass, railcard, season ticket; brands: Oyster card, MetroCard, Opal card, Myki,
      Go card, Clipper card
    membership card, loyalty card, rewards card
    library card`,
  },
  {
    category: 'storageBox',
    kinds: 'documents',
    entries: `
    old documents, archives, old files, old papers
    old passports, expired passports; kinds: passport
    certificates, certs
    birth certificate, birth cert; kinds: certificates, ID
    marriage certificate, marriage cert, wedding certificate, marriage license, marriage licence; kinds: certificates
    death certificate, death cert; kinds: certificates
    citizenship certificate, naturalization certificate, citizenship papers; kinds: certificates, ID
    diplomas, degree certificate, exam certificates, qualifications, degree?, testamur, graduation certificate,
      GCSE certificates, A-level certificates; kinds: certificates
    legal papers, legal documents
    last will and testament, last will, will?, wills and trusts, testament; kinds: legal papers; for: inheritance,
      estate
    power of attorney, POA, LPA, living will?; kinds: legal papers
    divorce papers, divorce decree, decree absolute; kinds: legal papers
    contracts, agreements; kinds: legal papers
    house papers, house documents, property documents, closing documents, closing docs, conveyancing papers,
      settlement papers
    house deeds, deeds, title deeds, property title; kinds: house papers, legal papers
    lease, tenancy agreement, rental agreement, lease agreement, rental contract, tenancy, tenancy contract;
      kinds: house papers, contracts
    mortgage papers, mortgage documents, mortgage, home loan papers, home loan; kinds: house papers, financial records
    financial records, financial documents, finances
    tax records, tax returns, tax files, tax forms, tax papers, tax documents, taxes, 1040, 1099, self assessment,
      notice of assessment; kinds: financial records; for: IRS, HMRC, ATO, accountant
    annual tax statement, W-2, P60, T4, group certificate, P45, payment summary, T5; kinds: tax records
    bank statements, statements, bank papers, bank letters; kinds: financial records
    pay stubs, payslips, wage slips, paycheck stubs, salary slips; kinds: financial records
    pension papers, retirement papers, superannuation, 401k, pension, super statements, IRA; kinds: financial records
    savings bonds, premium bonds; kinds: financial records
    share certificates, stock certificates; kinds: financial records
    receipts, proof of purchase, dockets, sales slips; kinds: financial records; for: refund
    bills, invoices, old bills, utility bills, council tax, rates notice; kinds: financial records
    insurance papers, insurance policy, insurance documents, insurance, policy, policy documents; brands: Aviva,
      Geico, State Farm, Allstate, NRMA, AAMI, Direct Line, Allianz, AXA, Bupa, Admiral?; for: claim
    life insurance, life assurance, life policy; kinds: insurance papers
    car insurance, auto insurance, motor insurance, car policy, auto policy; kinds: insurance papers, car papers
    home insurance, house insurance, contents insurance, homeowners insurance, renters insurance, buildings insurance,
      home policy, contents policy, homeowners policy; kinds: insurance papers, house papers
    vehicle title, car title, pink slip, V5C, logbook, vehicle registration, car registration, rego papers, rego, V5,
      registration, title?, car log book; kinds: car papers
    car papers, car documents, vehicle documents
    service history, service book, service records; kinds: car papers
    MOT certificate, MOT, roadworthy certificate; kinds: car papers
    medical records, health records, medical notes, x-rays, test results
    vet records, vet papers, pet records
    vaccination records, immunization records, immunisation records, vaccine card, vaccination card, shot records,
      immunizations, immunisations, vaccinations, vaccine records, jab records, red book, blue book?;
      kinds: medical records
    manuals, instruction manuals, user guides, instructions, instruction booklet, instruction leaflet, handbook,
      owner's manual, user manual; for: how to use
    warranties, warranty cards, guarantee, AppleCare
    resume, CV, curriculum vitae
    school reports, report cards, transcripts
    schoolwork, old schoolwork, school papers, school projects, homework, coursework
    lecture notes, school notes, college notes, university notes; kinds: schoolwork
    thesis, dissertation
    floor plans, blueprints, house plans; kinds: house papers
    letters, correspondence, mail, post?
    password list, passwords, recovery codes, backup codes`,
  },
  {
    entries: `
    valuables`,
  },
  {
    kinds: 'valuables',
    entries: `
    money; for: pay
    cash, banknotes, paper money, notes?, bills?, emergency cash, dollars, money?; kinds: money
    coins, loose change, spare change, small change, change?, quarters, coppers, shrapnel; kinds: money
    foreign currency, travel money, foreign money, holiday money, currency, forex; kinds: money, travel gear
    euros, pesos?, yen?, baht?, rupiah?; kinds: foreign currency
    bank cards, payment cards, cards?; brands: Mastercard, Visa?; kinds: money
    credit card, charge card; brands: Amex, American Express; kinds: bank cards
    debit card, ATM card, cash card, EFTPOS card; kinds: bank cards
    checkbook, chequebook, cheques, checks?; kinds: money
    gift cards, gift vouchers, gift certificates, vouchers, gift tokens, gift certs, store credit; kinds: money
    coupons, vouchers?; kinds: money
    piggy bank, money box, coin bank, coin jar; kinds: money
    cash box, petty cash tin, money box?; kinds: money
    bullion, gold bars, gold coins`,
  },
];
