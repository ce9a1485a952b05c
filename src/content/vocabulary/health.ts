import type { Topic } from './topic';

/** First aid, medicines, supplements and aids to health. */
export const HEALTH: Topic = [
  {
    category: 'household',
    kinds: 'first aid supplies',
    entries: `
    first aid kit, first aid box, medical kit, med kit, first aid bag, medicine box; kinds: emergency supplies;
      for: injury, cut, burn
    Band-Aids, plasters, adhesive bandages, sticking plasters, bandages?, adhesive plasters; brands: Elastoplast,
      Nexcare, Curad, Leukoplast; for: cut, graze, scrape, blister, bleeding, boo-boo, skinned knee, wound
    blister plasters, blister pads, blister bandages; brands: Compeed; kinds: plasters; for: blister
    bandages, roller bandages, dressings?; for: wound, cut, bleeding, injury
    elastic bandage, crepe bandage, compression bandage, Ace bandage; brands: Tubigrip; kinds: bandages; for: sprain,
      sprained ankle, twisted ankle
    gauze, gauze pads, gauze swabs; kinds: wound dressing
    wound dressing, sterile dressing, dressing?; brands: Melolin, Tegaderm, Mepore; for: cut, bleeding
    butterfly stitches, Steri-Strips, wound closure strips; for: cut
    medical tape, surgical tape, first aid tape, micropore, micropore tape
    kinesiology tape, sports tape, strapping tape, athletic tape; brands: KT Tape; for: sprain
    arm sling, triangular bandage, sling?
    splint
    plaster cast, cast?, plaster bandage
    knee brace, knee support
    wrist brace, wrist support, wrist splint; for: sprain
    ankle brace, ankle support; for: sprain
    antiseptic, disinfectant?; brands: TCP, Bactine; for: cut, graze, wound, infection
    antiseptic cream, antibiotic ointment, antibiotic cream, antiseptic ointment; brands: Neosporin, Savlon,
      Germolene, Polysporin, Bacitracin, Dettol cream, Medi-Creme; kinds: antiseptic, ointment; for: cut, graze,
      scratch
    antiseptic wipes, alcohol wipes, alcohol swabs, prep pads; kinds: antiseptic
    rubbing alcohol, surgical spirit, isopropyl alcohol, isopropanol; brands: Isocol; kinds: antiseptic
    hydrogen peroxide, peroxide; kinds: antiseptic
    iodine; brands: Betadine; kinds: antiseptic
    saline, saline solution, eyewash, wound wash
    ice pack, cold pack, cold compress, gel pack, ice bag; for: swelling, bruise, sprain, bump, swollen,
      sprained ankle, black eye
    heating pad, heat pack, heat pad, wheat bag, heat wrap, heat bag; brands: ThermaCare; for: cramps, back pain,
      sore back, stiff neck
    hot water bottle, hottie, hot water bag, bed warmer; for: cramps, keep warm, period pain
    thermometer, digital thermometer, ear thermometer, clinical thermometer; brands: ThermoScan; for: fever,
      temperature, take temperature
    blood pressure monitor, blood pressure cuff, BP monitor, sphygmomanometer, blood pressure machine, BP machine,
      BP cuff; brands: Omron; for: blood pressure
    pulse oximeter, oximeter, oxygen monitor
    glucose meter, glucometer, blood sugar monitor; brands: Accu-Chek, Dexcom, FreeStyle Libre, OneTouch;
      for: diabetes, blood sugar
    tourniquet; for: bleeding
    neck brace, cervical collar
    back brace, back support, lumbar support; for: back pain
    compression stockings, compression socks, flight socks, support stockings
    corn plasters, corn pads, bunion pads
    test strips, glucose strips; for: diabetes
    neti pot, sinus rinse; brands: NeilMed; for: congestion
    nasal strips; brands: Breathe Right; for: snoring
    pill cutter, pill splitter
    bedpan, chamber pot
    stethoscope
    Covid tests, lateral flow tests, rapid antigen tests, RAT tests, LFT, rapid tests, RATs; brands: BinaxNOW,
      Flowflex
    pregnancy test; brands: Clearblue, First Response
    disposable face masks, surgical masks, medical masks, Covid masks, face coverings, face masks?, mask?
    hand sanitizer, hand sanitiser, sanitizer, sanitiser, hand gel, alcohol gel; brands: Purell, Germ-X; for: germs
    pill organizer, pill organiser, pill box, dosette box, pill case, Webster pack, dosette, pill dispenser,
      pill sorter
    syringes, hypodermic needles, needles?
    medicine dropper, eyedropper, pipette, dropper
    tick remover, tick tweezers
    nebulizer, nebuliser; for: asthma
    CPAP machine, CPAP; brands: ResMed; for: sleep apnea, sleep apnoea, snoring
    TENS machine, TENS unit; for: back pain
    hearing aids, deaf aids; brands: Phonak, Oticon; for: hear
    mobility aids, walking aids, disability aids
    crutches; kinds: mobility aids; for: broken leg
    walking stick, cane, walking cane, stick?, staff?; brands: HurryCane; kinds: mobility aids
    walking frame, Zimmer frame, walker?, rollator, Zimmer, wheelie walker; kinds: mobility aids
    wheelchair; kinds: mobility aids`,
  },
  {
    category: 'household',
    kinds: 'medicine',
    entries: `
    pills, tablets?, caplets, capsules?, chewable tablets, chewables, softgels, gelcaps, liquid gels,
      effervescent tablets
    prescription medicine, prescriptions, prescription drugs, Rx, scripts
    painkillers, pain relievers, pain relief, analgesics, pain medicine, pain meds, pain pills, headache tablets,
      headache pills, pain tablets, headache medicine, fever reducer; brands: Excedrin, Anadin, Mersyndol, Midol,
      Maxigesic; for: headache, pain, fever, toothache, migraine, hangover, ache, sore head, backache
    ibuprofen; brands: Advil, Nurofen, Motrin, Brufen, Calprofen; kinds: painkillers; for: anti-inflammatory, cramps
    paracetamol, acetaminophen; brands: Tylenol, Panadol, Calpol, Panamax, Dymadon, Herron; kinds: painkillers
    aspirin, acetylsalicylic acid; brands: Disprin, Aspro, Bayer; kinds: painkillers
    naproxen; brands: Aleve, Naprogesic, Feminax; kinds: painkillers; for: anti-inflammatory, period pain
    codeine, co-codamol; brands: Solpadeine, Panadeine; kinds: painkillers
    muscle rub, pain relief gel, liniment, heat rub, embrocation; brands: Voltaren, Voltarol, Deep Heat, Bengay,
      Icy Hot, Tiger Balm, Biofreeze, Dencorub, Salonpas, Aspercreme; for: sore muscles, back pain, ache, sore back,
      bad back, arthritis, stiff neck, aching joints
    antihistamines, allergy tablets, allergy pills, allergy medicine, hay fever tablets, allergy relief, allergy meds,
      allergy liquid, allergy syrup; brands: Benadryl, Piriton, Phenergan, Xyzal, Polaramine, Aerius, Zyrtec-D;
      for: allergy, hay fever, pollen, hives, sneezing, itchy eyes, rash, allergic
    cetirizine; brands: Zyrtec, Piriteze, Zirtek, Reactine; kinds: antihistamines
    loratadine; brands: Claritin, Clarityn, Claratyne; kinds: antihistamines
    fexofenadine; brands: Allegra, Telfast, Allevia; kinds: antihistamines
    EpiPen, adrenaline pen, epinephrine injector, auto-injector; brands: Jext; for: anaphylaxis, allergic reaction
    inhaler, asthma inhaler, asthma pump, puffer?, inhalator; brands: Ventolin, salbutamol, albuterol, Symbicort,
      Asmol, Seretide, ProAir; for: wheezing
    inhaler spacer, spacer?; for: asthma
    antacids, indigestion tablets, heartburn tablets, stomach medicine, acid reducer, heartburn relief; brands: Tums,
      Rennie, Gaviscon, Rolaids, Mylanta, Quick-Eze, Alka-Seltzer, Pepto-Bismol, Pepcid, Zantac, De-Gas?;
      for: heartburn, indigestion, reflux, upset stomach, tummy ache, stomach ache, acid reflux, acid
    omeprazole; brands: Prilosec, Losec, Nexium; for: heartburn, reflux
    diarrhea medicine, diarrhoea tablets, loperamide, anti-diarrheal, anti-diarrhoeal; brands: Imodium, Gastro-Stop;
      for: upset stomach, diarrhea, diarrhoea
    laxatives, stool softener, senna, psyllium husk, fiber supplement, fibre supplement; brands: Dulcolax, Senokot,
      MiraLAX, Movicol, Metamucil, Fybogel, Coloxyl, Colace, Ex-Lax; for: constipation, constipated
    rehydration salts, electrolytes, rehydration sachets; brands: Dioralyte, Pedialyte, Hydralyte; for: dehydration,
      hangover, gastro
    travel sickness tablets, motion sickness pills, seasickness tablets; brands: Dramamine, Kwells, Stugeron, Gravol;
      for: nausea, car sick, sickness, seasick
    cold medicine, cold and flu tablets, cold and flu, flu medicine, cold remedy, cold and flu remedy, cold tablets,
      cold and flu medicine, cold meds; brands: Lemsip, NyQuil, DayQuil, Beechams, Night Nurse, Codral, Theraflu,
      Demazin, Day Nurse, Lemsip Max; for: cold, flu
    decongestant, pseudoephedrine, sinus tablets; brands: Sudafed; kinds: cold medicine; for: blocked nose,
      stuffy nose, congestion, cold, bunged up, sinus
    cough syrup, cough medicine, cough mixture, linctus, expectorant, cold syrup, cough suppressant;
      brands: Robitussin, Benylin, Mucinex, Covonia; kinds: cold medicine; for: cough
    cough drops, lozenges, throat lozenges, cough sweets, throat sweets, cough lollies, pastilles, throat pastilles,
      throaties, throat drops, menthol drops; brands: Strepsils, Ricola, Fisherman's Friend, Halls?, Soothers?,
      Butter-Menthol, Lockets?, Cepacol; kinds: cold medicine; for: sore throat, cough
    vapor rub, vapour rub, chest rub; brands: Vicks, Vicks VapoRub, Olbas Oil; kinds: cold medicine; for: congestion,
      cough, cold
    nasal spray, nose spray, nose drops; brands: Flonase, Otrivin, Afrin, Beconase, Fess, Nasonex, Sinex, Nasacort;
      for: blocked nose, hay fever
    eye drops, artificial tears; brands: Visine, Optrex, Systane, Murine, Refresh?; for: dry eyes, itchy eyes,
      sore eyes
    ear drops; brands: Otex, Debrox; for: earache, earwax
    ointment, salve, unguent, medicated cream, cream?, balm?
    hydrocortisone, hydrocortisone cream, steroid cream, cortisone cream; kinds: ointment; for: itch, rash, eczema
    bite cream, sting relief, anti-itch cream, antihistamine cream; brands: Anthisan, After Bite, Stingose;
      kinds: ointment; for: insect bite, mosquito bite, bee sting, itchy bites, bug bites, mozzie bites, itch
    calamine lotion, calamine; for: itch, rash, chickenpox, sunburn
    burn gel, burn cream; brands: Burnshield; kinds: ointment; for: scald, burn
    antifungal cream, clotrimazole, antifungal, athlete's foot spray, athlete's foot cream; brands: Canesten,
      Lotrimin, Lamisil, Daktarin; for: athlete's foot, thrush
    cold sore cream, acyclovir, aciclovir; brands: Zovirax, Abreva; kinds: ointment
    hemorrhoid cream, haemorrhoid cream, piles cream; brands: Anusol, Preparation H; kinds: ointment
    arnica, arnica cream; kinds: ointment; for: bruise
    homeopathic remedies, homeopathic tablets, homeopathic medicine
    teething gel, mouth ulcer gel, oral gel; brands: Bonjela, Orajel, Anbesol; for: toothache, canker sore, teething
    head lice treatment, nit treatment, lice shampoo; brands: Hedrin
    antibiotics; brands: amoxicillin, penicillin, doxycycline; for: infection
    sleeping pills, sleeping tablets, sleep aid; brands: Nytol, Unisom, ZzzQuil, Ambien; for: insomnia, can't sleep
    melatonin; kinds: sleeping pills; for: jet lag
    insulin, insulin pen; for: diabetes
    metformin; for: diabetes
    thyroid tablets, levothyroxine, thyroxine; brands: Synthroid
    blood pressure tablets, blood pressure pills; brands: lisinopril, ramipril, amlodipine
    blood thinners, anticoagulants; brands: warfarin, Eliquis
    migraine tablets, migraine pills; brands: sumatriptan, Imigran, Migraleve; for: headache
    wart remover, verruca gel; brands: Compound W, Bazuka
    gas relief, simethicone; brands: Gas-X, Wind-Eze; for: bloating, trapped wind
    statins; brands: Lipitor, atorvastatin; for: cholesterol
    antidepressants; brands: Prozac, Zoloft, sertraline
    contraceptives, birth control, contraception, birth control pills
    nicotine patches, nicotine gum; brands: Nicorette, NicoDerm; for: quit smoking`,
  },
  {
    entries: `
    supplements, dietary supplements, food supplements, vitamins and minerals; brands: Blackmores, Swisse,
      Nature Made, Solgar; kinds: medicine
    vitamins, multivitamins, vits; brands: Centrum, Berocca, Vitabiotics, Flintstones, One A Day, Seven Seas,
      Wellwoman, Wellman; kinds: supplements
    vitamin C, ascorbic acid; brands: Emergen-C; kinds: vitamins
    vitamin D, vitamin D3; kinds: vitamins
    folic acid, folate; kinds: vitamins
    fish oil, omega-3, cod liver oil; kinds: supplements
    iron tablets, iron pills, iron supplements; kinds: supplements; for: anemia, anaemia
    magnesium; kinds: supplements
    probiotics; kinds: supplements`,
  },
];
