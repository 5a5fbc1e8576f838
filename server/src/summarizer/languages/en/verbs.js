import { parseList } from '../../text/word-list.js';

/** Verbs by category. An irregular verb is followed by its past forms. `other` holds verbs that rarely name a task. */
export const VERBS = {
  bring: parseList(`
    bring brought, drop, deliver, lend lent, return, hand, pack, give gave given, carry, supply, provide, donate
    wear wore worn, dress, dig dug, load, unload, contribute, label, borrow, haul, slide slid, loan, schlep, shlep
    lug, cart, unpack
  `),
  transport: parseList(`
    take took taken, drive drove driven, collect, fetch, pick, grab, walk, escort, accompany, chaperone, ferry, tow
    transport, shuttle, chauffeur
  `),
  buy: parseList(`
    buy bought, get got gotten, order, purchase, source, shop, restock, acquire, preorder, stock, top, reorder
    procure, obtain, snag, nab
  `),
  book: parseList(`
    book, reserve, rent, hire, schedule, rebook, reschedule, cancel, renew, secure, extend, block, prebook, charter
    insure, postpone, rearrange, upgrade
  `),
  pay: parseList(`
    pay paid, transfer, venmo, zelle, paypal, revolut, etransfer, gpay, reimburse, refund, repay repaid, settle
    chip, deposit, wire, remit, invoice, bank, eft, bacs, cashapp, paytm, prepay, fund, withdraw withdrew withdrawn
  `),
  send: parseList(`
    send sent, email, mail, forward, upload, share, submit, post, circulate, resend resent, scan, file, lodge, ship
    distribute, publish, attach, pass, dump, dm, pm, whatsapp, report, log, fax, airdrop, repost, announce
    advertise, courier, cc
  `),
  contact: parseList(`
    call, ring rang rung, phone, text, message, ping, contact, ask, tell told, chase, speak spoke spoken, talk
    remind, notify, inform, invite, reach, follow, raise, enquire, inquire, nudge, knock, liaise, negotiate, warn
    escalate, complain, request, approach, flag, brief, mention, let let, telephone, consult, alert, query, lobby
    canvass, recruit, interview, appeal
  `),
  prepare: parseList(`
    make made, bake, cook, prepare, prep, print, reprint, write wrote written, draft, design, type, create
    build built, sew sewed sewn, knit, wrap, laminate, photocopy, copy, draw drew drawn, compile, edit, translate
    record, film, photograph, decorate, cut cut, roast, grill, whip, mock, assemble, frame, engrave
    redo redid redone, hem, iron, chop, ice, stitch, alter, finalise, finalize, collate, proofread proofread
    freeze froze frozen, defrost, slice, peel, marinate, smoke, fry, butter, sketch, crochet, boil, reheat, brew
    blend, carve, staple, bind bound, format, rewrite rewrote rewritten, summarise, summarize, transcribe, produce
    compose, shoot shot, rustle, poach, knead, garnish, embroider, illustrate, trace, retype, reword, revamp
  `),
  register: parseList(`
    sign, fill, complete, register, enrol, enroll, rsvp, confirm, vote, apply, reply, respond, enter, add, update
    tick, approve, download, choose chose chosen, select, mark, claim, nominate, activate, initial, acknowledge
    subscribe, renumber, countersign, authorise, authorize, specify, reregister, resubmit, reconfirm, amend, opt
    certify, notarize
  `),
  maintain: parseList(`
    fix, repair, replace, install, mount, hang hung, put put, set set, move, shift, clean, clear, wash, tidy, empty
    remove, paint, mow, water, feed fed, sweep swept, trim, prune, weed, rake, shovel, grit, change, lock, unlock
    close, shut shut, open, turn, switch, charge, fit, patch, service, mend, treat, store, park, plant, unblock
    reset reset, hoover, vacuum, scrub, strip, drain, bleed bled, seal, tighten, connect, disconnect, unplug, fold
    stack, tie, spray, pop, stick stuck, throw threw thrown, chuck, bung, swap, dispose, recycle, refill, pump, pin
    tape, dismantle, strim, stuff, polish, oil, sand, varnish, dust, mop, jetwash, descale, vacate, sharpen, inflate
    erect, restore, wheel, lay laid, rehang rehung, repaint, rewire, delete, disinfect, sanitise, sanitize, rinse
    wipe, dry, declutter, reinstall, restart, reboot, configure, deploy, debug, regrout, caulk, weld, screw, bolt
    glue, unclog, flush, shred, sow sown, mulch, fertilise, fertilize, recharge, refuel, comb
    hide hid hidden, refit, relabel, reseal, repot, relocate, deice, thaw, unscrew, recalibrate, launder, bathe
    deadhead, unhook
  `),
  check: parseList(`
    check, find found, look, compare, price, research, measure, count, review, verify, test, inspect, investigate
    figure, read read, practise, practice, learn learnt, revise, rehearse, track, scout, calculate, audit, study
    memorise, memorize, shortlist, assess, evaluate, monitor, reconcile, recheck, weigh, locate, search, tally, skim
  `),
  handle: parseList(`
    do did done, sort, handle, organise, organize, arrange, cover, deal dealt, manage, coordinate, run ran, host
    lead led, help, volunteer, man, staff, supervise, babysit babysat, referee, ref, umpire, marshal, steward, plan
    finish, tackle, direct, oversee, guide, mind, coach, judge, chair, present, greet, serve, facilitate, moderate
    emcee, officiate, assist, represent, cater, usher, tutor
  `),
  other: parseList(`
    be been, have had, go went gone, come came, see saw seen, try, keep kept, leave left, stay, wait, watch, meet met
    sit sat, stand stood, sleep slept, eat ate eaten, drink drank, use, start, stop, join, attend, arrive, visit, show
    hold held, save, work, play, think thought, say said, listen, enjoy, imagine, guess, trust, ignore, avoid, note
    kill, die, cry, steal stole stolen, marry, sell sold, quit quit, miss, win won, lose lost, pray, pull, push, hit hit
    step, swing swung, nip, head, lift, offer, teach taught, explain, answer, catch caught, include
  `),
};
