import type { Topic } from './topic';

/** Phones, computers, sound and vision, cameras, cables and chargers. */
export const ELECTRONICS: Topic = [
  {
    kinds: 'electronics',
    entries: `
    phone, cell phone, mobile phone, smartphone, mobile, cellular phone, telephone, cell?, handset;
      brands: Samsung Galaxy, Google Pixel, Nokia, Motorola, OnePlus, Android, Samsung?, Pixel, Galaxy?; for: call
    iPhone; kinds: phone
    landline, home phone, cordless phone, house phone, telephone?; kinds: phone
    pager, beeper, bleeper
    answering machine, answerphone
    walkie-talkies, two-way radios, UHF radio, CB radio; brands: Uniden
    tablet computer, tablet?, pad?; brands: Galaxy Tab, Kindle Fire, Fire tablet, Surface Pro, Fire HD
    iPad, tablet?; kinds: tablet computer
    e-reader, ebook reader, Kindle; brands: Kobo, Paperwhite, Nook?, Boox, Kindle Paperwhite; for: reading
    computer, PC, personal computer; brands: Dell, Lenovo, Asus, Acer, HP?, Mac?, Apple?
    laptop, notebook computer, laptop computer, notebook?, lappy; brands: MacBook, MacBook Air, MacBook Pro, ThinkPad,
      Chromebook, Surface?, Dell XPS, Inspiron, IdeaPad, ZenBook, EliteBook, Dell?, Lenovo?, HP?, Asus?, Acer?;
      kinds: computer
    desktop computer, desktop, desktop PC; brands: iMac, Mac mini; kinds: computer
    Raspberry Pi; kinds: computer
    typewriter; brands: Olivetti, Smith Corona
    smartwatch; brands: Apple Watch, Galaxy Watch, Garmin, Amazfit; kinds: watch
    fitness tracker, activity tracker, step counter, pedometer; brands: Fitbit, Whoop, Oura, Garmin?;
      kinds: fitness equipment; for: count steps
    item tracker, key finder, Bluetooth tracker; brands: AirTag, Tile?
    GPS, sat nav, satellite navigation; brands: TomTom, Navman, Garmin?; kinds: car supplies; for: directions
    dash cam, dashboard camera, car camera; brands: Nextbase; kinds: camera, car supplies
    router, Wi-Fi router, broadband hub, modem?, wifi, wifi box, internet box, hub?; brands: Netgear, TP-Link,
      Linksys, Eero, Orbi, BT hub, Nighthawk, Telstra modem, Google Wifi; for: internet, Wi-Fi
    modem; for: internet
    Wi-Fi extender, Wi-Fi booster, range extender, repeater; for: internet
    network switch, Ethernet switch
    TV, television, telly, television set, flat screen, idiot box, goggle box; brands: Bravia, Hisense, Vizio, TCL,
      Samsung?, LG?, Sony?, Panasonic?
    remote control, remote, TV remote, clicker, zapper, channel changer, controller?, TV control, doofer, flicker?,
      converter?, flipper?, changer, buttons?; for: change channel
    streaming stick, media streamer, TV stick; brands: Roku, Chromecast, Fire Stick, Fire TV, Apple TV, Now TV;
      for: watch Netflix, streaming
    set-top box, cable box, digibox, DVR; brands: TiVo, Sky box, Freeview box, Foxtel, Sky Q, Fetch?, Virgin box
    TV antenna, TV aerial, antenna, aerial, rabbit ears
    TV mount, TV bracket
    DVD player
    Blu-ray player; kinds: DVD player
    VCR, video recorder, VHS player, video player, videocassette recorder
    projector, beamer; brands: Optoma, Epson?, BenQ?; for: movie night
    projector screen
    game console, console, gaming console, video game console; brands: Sega, SNES, N64, GameCube; kinds: gaming gear
    Xbox; kinds: game console
    PlayStation; brands: PS2, PS3; kinds: game console
    PS4, PlayStation 4; kinds: PlayStation
    PS5, PlayStation 5; kinds: PlayStation
    Nintendo Switch, Switch Lite, Switch OLED, Switch?; brands: Nintendo; kinds: game console
    Wii; kinds: game console
    handheld console; brands: Game Boy, Nintendo DS, 3DS, Steam Deck, PSP; kinds: game console
    gaming gear, gaming
    game controller, controller, gamepad, joypad, joystick, Xbox pad; brands: Joy-Con, DualShock, DualSense;
      kinds: gaming gear
    VR headset, virtual reality headset, VR; brands: Oculus, Meta Quest, Quest?; kinds: gaming gear
    video games, computer games, console games, game cartridges; brands: Mario Kart, Minecraft, Zelda, FIFA,
      Call of Duty, Animal Crossing; kinds: games, gaming gear
    drone, quadcopter; brands: DJI, Mavic
    metal detector
    audio equipment, audio, sound equipment; brands: Bose, Sony?
    audio interface; brands: Focusrite, Scarlett?; kinds: audio equipment
    camera gear, photography equipment, photography
    computer accessories, peripherals; brands: Logitech, Razer
    phone accessories
    data storage, storage media; brands: SanDisk; for: back up files, save files
    charger, battery charger?; brands: Anker, Belkin; for: charge, dead battery
    adapter, adaptor, dongle, converter`,
  },
  {
    kinds: 'charger',
    entries: `
    phone charger, mobile charger, cell phone charger, iPhone charger, charging cable?; kinds: phone accessories;
      for: charge phone
    laptop charger, laptop power supply, MacBook charger, computer charger, laptop cable, laptop lead, laptop cord;
      kinds: computer accessories
    wall charger, USB charger, USB plug, charging brick, charging block, charger plug
    wireless charger, charging pad, charging mat; brands: MagSafe
    charging dock, charging station, charging stand
    power adapter, power adaptor, AC adapter, mains adapter, power supply, power brick, wall wart; kinds: adapter
    power bank, portable charger, battery pack, external battery, battery bank; brands: Mophie, Anker?, Cygnett;
      for: charge phone, phone is dead, dead phone
    charging cable, charging lead, charging cord, charger cable, charger lead, charger cord; kinds: cables;
      for: charge phone`,
  },
  {
    kinds: 'electronics',
    entries: `
    cables, cords, wires?, leads?`,
  },
  {
    category: 'storageBox',
    kinds: 'cables',
    entries: `
    spare cables, spare cords, old cords, old wires, spare wires, old cables`,
  },
  {
    kinds: 'cables',
    entries: `
    USB cables, USB leads, USB cords
    USB-C cable, USB-C lead, USB-C cord, type C cable, USB-C; kinds: USB cables, charging cable
    micro USB cable, micro USB lead, micro USB; kinds: USB cables, charging cable
    Lightning cable, Lightning lead, iPhone cable, iPhone lead, iPhone cord; kinds: USB cables, charging cable
    HDMI cable, HDMI lead, HDMI cord, HDMI; for: connect TV, laptop to TV
    Ethernet cable, network cable, LAN cable, Ethernet lead, Ethernet cord, patch cable, internet cable, Cat5, Cat6
    power cables, power cords, power leads, mains leads, mains cables, kettle lead, flex?, electrical cords,
      electric cords, electrical leads
    audio cables, audio leads; kinds: audio equipment
    aux cable, aux cord, aux lead, jack lead; kinds: audio cables
    RCA cable, phono lead, AV cable; kinds: audio cables
    speaker wire, speaker cable; kinds: audio cables
    monitor cable, display cable, video cable
    VGA cable, VGA lead; kinds: monitor cable
    DisplayPort cable; kinds: monitor cable
    coaxial cable, coax, aerial lead, antenna cable
    SCART lead, SCART cable`,
  },
  {
    kinds: 'phone accessories',
    entries: `
    phone case, phone cover; brands: OtterBox, Spigen
    screen protector, screen guard
    phone stand, phone holder, phone mount, phone cradle
    phone grip; brands: PopSocket
    SIM card, SIM
    SIM ejector, SIM pin, SIM tool
    selfie stick
    stylus, stylus pen; brands: Apple Pencil`,
  },
  {
    kinds: 'computer accessories',
    entries: `
    keyboard, computer keyboard, keypad; brands: Keychron, Logitech?; for: typing
    computer mouse, mouse; brands: MX Master, Logitech?
    trackpad, touchpad
    monitor, computer screen, computer monitor, screen?, display?; brands: BenQ, UltraSharp
    webcam, web camera; brands: C920; kinds: camera; for: video call
    printer, inkjet, printing machine; brands: Epson, LaserJet, DeskJet, Pixma, HP?, Brother?, Canon?, OfficeJet,
      EcoTank, Envy?; for: print, printing
    3D printer; brands: Prusa, Creality
    printer filament, filament, PLA
    scanner; for: scan
    photocopier, copier, copy machine, Xerox machine
    fax machine, fax
    USB hub, USB splitter
    docking station, laptop dock, dock?
    laptop stand, laptop riser
    card reader; brands: PINsentry
    graphics tablet, drawing tablet; brands: Wacom, Huion
    graphics card, video card, GPU; brands: GeForce, Radeon
    security key, hardware key; brands: YubiKey`,
  },
  {
    kinds: 'data storage',
    entries: `
    hard drive, hard disk, external drive, HDD, backup drive, disk drive, external hard drive, portable drive, HD?;
      brands: Seagate, Western Digital, LaCie, WD My Passport, Toshiba?, WD?
    SSD, solid-state drive; kinds: hard drive
    USB stick, flash drive, thumb drive, memory stick, pen drive, USB drive, USB key, jump drive, USB?, flash disk,
      data stick, dongle?; brands: Cruzer, SanDisk?, Kingston?
    memory card, SD card, microSD card, microSD; brands: SanDisk?; kinds: camera gear`,
  },
  {
    kinds: 'audio equipment',
    entries: `
    headphones, earphones?, cans?, headset?; brands: Sennheiser, Skullcandy, Beats?, Bose?, QuietComfort, XM4, XM5,
      QC35, QC45, Sony?, Shokz, JBL?, Marshall?; for: listen to music, music
    earbuds, earphones, in-ear headphones, buds?, earpieces, headphones?; brands: AirPods, EarPods, Galaxy Buds,
      Pixel Buds, Jaybird; kinds: headphones
    headset; brands: Jabra; kinds: headphones; for: calls
    speaker, loudspeaker; brands: Sonos, JBL, Bose?; for: play music
    Bluetooth speaker, portable speaker, wireless speaker; brands: UE Boom, SoundLink, JBL Flip, JBL Charge,
      Wonderboom, Megaboom, JBL?; kinds: speaker; for: music
    smart speaker, voice assistant; brands: Alexa, Amazon Echo, Echo Dot, Google Home, HomePod, Echo?, Nest Mini,
      Nest Hub, Echo Show; kinds: speaker
    soundbar; brands: Sonos Beam, Sonos Arc; kinds: speaker
    subwoofer, woofer; kinds: speaker
    stereo, hi-fi, sound system, stereo system, music centre, music system; for: play music
    amplifier, amp, AV receiver; brands: Marshall?, Vox?, Denon, Marantz, Onkyo
    radio, transistor radio, DAB radio, wireless?, DAB, radio set, tuner?, receiver?; brands: Roberts?
    boombox, ghetto blaster; kinds: stereo
    record player, turntable, gramophone, phonograph, record deck, decks?; brands: Victrola, Crosley, Audio-Technica,
      Technics, Rega, Pro-Ject?; for: play vinyl
    CD player, Discman
    cassette player, tape player, tape deck, tape recorder, Walkman
    MP3 player, music player, iPod
    voice recorder, dictaphone
    microphone, mic, mike?; brands: Shure, Rode?, Blue Yeti, SM58; for: recording
    megaphone, bullhorn, loudhailer
    karaoke machine; kinds: party supplies`,
  },
  {
    kinds: 'camera gear',
    entries: `
    camera; brands: Canon, Nikon, Fujifilm, Olympus, Leica, Lumix, Pentax, EOS?, PowerShot, Coolpix, Cybershot,
      Sony Alpha, Minolta, Fuji?, Sony?; for: take photos, take pictures
    digital camera, digicam, point-and-shoot; kinds: camera
    DSLR, SLR; kinds: camera
    instant camera, Polaroid camera; brands: Instax, Polaroid?, Fujifilm Instax; kinds: camera
    camcorder, video camera, movie camera; brands: Handycam; kinds: camera
    action camera, action cam; brands: GoPro, Insta360; kinds: camcorder
    camera lens, zoom lens, telephoto lens, lens?; brands: Sigma?, Tamron, Nikkor
    lens cap, lens cover
    camera bag, camera case
    camera flash, flashgun, speedlight, flashbulb, flash?
    camera film, 35mm film, film?; brands: Kodak, Ilford
    tripod, camera stand; brands: Manfrotto, GorillaPod, Joby
    gimbal, camera stabilizer
    ring light, selfie light`,
  },
];
